import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of PostgreSQL, which closes after the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const upstream = connect(target);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    sockets.push(client, upstream);
  });
  const startListening = (port = Number(url.port)) =>
    once(server.listen(port, '127.0.0.1'), 'listening');
  function stopListening() {
    server.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  await startListening(0);
  url.host = `127.0.0.1:${server.address().port}`;
  onTestFinished(stopListening);
  return {
    url: url.href,
    startListening,
    stopListening,
    /** Open connections stay open and silent; new ones work. */
    stopForwarding: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}
