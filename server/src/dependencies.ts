import type { Timestamp } from '@cairnwell/core/time';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { CoachModel } from './modules/coach/coachModel';

export interface AppDependencies {
  config: ServerConfig;
  database: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  /** Null when the operator has configured none. */
  coachModel: CoachModel | null;
  getNow: () => Timestamp;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}
