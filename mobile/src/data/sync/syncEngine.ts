import { MINUTE_MS, SECOND_MS } from '@cairnwell/core/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { ApiError, isOfflineError, isRequestError } from '../api/apiError';
import { StoreClosedError, type LocalStore } from '../store/localStore';
import { selectPendingWriteCount } from '../store/outbox';
import { synchronizeStore } from './synchronizeStore';

/** Lets the screen paint first, and merges quick successive taps into one request. */
const PUSH_DELAY_MS = 250;
const POLL_INTERVAL_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface SyncState {
  phase: 'idle' | 'syncing' | 'offline' | 'failed' | 'unauthorized';
  lastSyncedAt: number | null;
}

function getFailurePhase(error: unknown): SyncState['phase'] {
  if (isOfflineError(error)) return 'offline';
  return error instanceof ApiError && error.status === 401 ? 'unauthorized' : 'failed';
}

/** Exponential backoff with jitter, and no sooner than the server asks. */
function calculateRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs =
    Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
  const requestedSeconds = error instanceof ApiError ? error.detail.retryAfterSeconds : undefined;
  return Math.max(backoffMs, (requestedSeconds ?? 0) * SECOND_MS);
}

/** Decides when to synchronise: after a local write, on request, periodically and after failure. */
export class SyncEngine {
  readonly state: StoreApi<SyncState> = createStore<SyncState>(() => ({
    phase: 'idle',
    lastSyncedAt: null,
  }));
  private readonly unsubscribe: () => void;
  private currentRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;
  private isStorePrepared = false;

  constructor(
    private readonly store: LocalStore,
    private readonly api: ApiClient,
    /** Precedes each run until it has succeeded once. */
    private readonly prepareStore: () => Promise<void>,
  ) {
    this.unsubscribe = store.state.subscribe((state, previousState) => {
      if (selectPendingWriteCount(state) > selectPendingWriteCount(previousState))
        this.scheduleSync(PUSH_DELAY_MS);
    });
  }

  /** Resolves after a run that starts after this call. It never rejects: `state` has the outcome. */
  requestSync(): Promise<void> {
    this.queuedRun ??= this.currentRun.then(() => {
      this.queuedRun = null;
      this.currentRun = this.runSync();
      return this.currentRun;
    });
    return this.queuedRun;
  }

  /** As `requestSync`, but resolves after `timeoutMs` at the latest. The run itself continues. */
  waitForSync(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      void this.requestSync().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.requestSync(), delayMs);
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) return;
    this.state.setState({ phase: 'syncing' });
    try {
      if (!this.isStorePrepared) await this.prepareStore();
      this.isStorePrepared = true;
      await synchronizeStore(this.store, this.api);
      this.failureCount = 0;
      this.state.setState({ phase: 'idle', lastSyncedAt: this.store.options.getNow() });
      this.scheduleSync(
        selectPendingWriteCount(this.store.state.getState()) > 0 ? PUSH_DELAY_MS : POLL_INTERVAL_MS,
      );
    } catch (error) {
      if (error instanceof StoreClosedError) return;
      if (!isRequestError(error)) this.store.options.reportError(error);
      const phase = getFailurePhase(error);
      this.state.setState({ phase });
      // The outbox stays on disk; the same user's next sign-in starts a new engine.
      if (phase === 'unauthorized') this.stop();
      this.scheduleSync(calculateRetryDelayMs(error, ++this.failureCount));
    }
  }
}
