import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Below every socket timeout, so that the pool closes an idle connection first. */
const IDLE_CONNECTION_TIMEOUT_MS = 8000;
/** Time for PostgreSQL to report its own statement timeout. */
const RESPONSE_MARGIN_MS = 2000;

export class DatabaseTimeoutError extends Error {
  override readonly name = 'DatabaseTimeoutError';
}

/**
 * TCP keep-alive cannot detect a proxy that has stopped forwarding, and pg's `query_timeout` leaves
 * a transaction's dead connection in the pool. A destroyed socket is always replaced.
 */
function createTimedSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(new DatabaseTimeoutError(`no response within timeoutMs=${timeoutMs}`)),
  );
}

/** With `statementTimeoutMs`, a connection that stays silent for longer than that is closed. */
export function buildConnectionOptions(
  databaseUrl: string,
  poolSize: number,
  statementTimeoutMs?: number,
): PoolConfig {
  return {
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: statementTimeoutMs
      ? () => createTimedSocket(statementTimeoutMs + RESPONSE_MARGIN_MS)
      : undefined,
  };
}
