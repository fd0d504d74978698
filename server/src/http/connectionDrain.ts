import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 50;

/**
 * During shutdown, closes each connection as soon as it has no request. Node closes only those that
 * are idle when shutdown starts, and does not count as idle one that has sent nothing yet.
 */
export function registerConnectionDrain(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    if (!app.server.listening) return;
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, DRAIN_INTERVAL_MS);
    app.server.once('close', () => clearInterval(timer));
  });
}
