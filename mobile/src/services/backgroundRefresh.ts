/** Periodic work while the app is closed. The system decides when, and may never run it. */
export interface BackgroundRefreshService {
  /** Set it while the entry module is evaluated. `handler` resolves with false after a failure. */
  setRefreshHandler(handler: () => Promise<boolean>): void;
  /** Idempotent, and kept across launches. Has no effect where the system restricts such work. */
  enableRefresh(): Promise<void>;
  disableRefresh(): Promise<void>;
}
