import { DatabaseError } from 'pg';
import { DatabaseTimeoutError } from './connectionOptions';

/** SQLSTATE classes and codes. */
const TRANSIENT_STATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, on a demoted primary
  '25P03', // idle transaction timeout
  '3D000', // no such database, during a restore
  '40', // deadlock or serialisation failure
  '53', // insufficient resources
  '55000', // the database accepts no connections
  '55P03', // lock timeout
  '57', // statement timeout, shutdown or start-up
  '58', // I/O error
];
const NETWORK_CODE_PATTERN = /^E(CONN|HOST|NET|AI_AGAIN|NOTFOUND|PIPE|TIMEDOUT)/;
/** pg gives these errors neither a class nor a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout (exceeded|expired))/;

/** Returns whether `error` or one of its causes is an outage or timeout that a retry may outlast. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof DatabaseError)
    return TRANSIENT_STATE_PREFIXES.some((prefix) => code.startsWith(prefix));
  return (
    error instanceof DatabaseTimeoutError ||
    ('syscall' in error && error.syscall === 'connect') ||
    NETWORK_CODE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isTransientError(error.cause)
  );
}
