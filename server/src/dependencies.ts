import type { Timestamp } from '@cairnwell/core/time';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';

export interface AppDependencies {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  getNow: () => Timestamp;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}
