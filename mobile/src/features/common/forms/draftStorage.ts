import type { CommitOptions } from '@/data';
import type { SaveChanges } from '../records/useSaveChanges';

const MIN_WRITE_INTERVAL_MS = 400;

export interface DraftStorage<Value> {
  /** Writes at once, or `MIN_WRITE_INTERVAL_MS` after the previous write if that is later. */
  storeDraft: (value: Value) => void;
  /** Writes a delayed value now. */
  flushDraft: () => void;
  deleteDraft: () => Promise<boolean>;
  /**
   * Deletes the draft and, unless that fails, ignores all later values. `commit` can add records to
   * the same atomic write, so that no interruption leaves both the records and their draft.
   */
  closeDraft: (commit?: (deletion: CommitOptions) => Promise<boolean>) => Promise<boolean>;
}

/** Keeps unsaved input in the device value `name`. */
export function createDraftStorage<Value>(
  name: string,
  saveChanges: SaveChanges,
): DraftStorage<Value> {
  const deletion: CommitOptions = { deviceValues: { [name]: undefined } };
  let pendingValue: Value | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function flushDraft(): void {
    clearTimeout(timer);
    timer = undefined;
    if (pendingValue === undefined || isClosed) return;
    void saveChanges([], { deviceValues: { [name]: pendingValue } });
    pendingValue = undefined;
  }

  function flushAndThrottle(): void {
    const hasPendingValue = pendingValue !== undefined;
    flushDraft();
    if (hasPendingValue && !isClosed) timer = setTimeout(flushAndThrottle, MIN_WRITE_INTERVAL_MS);
  }

  function deleteDraft(): Promise<boolean> {
    pendingValue = undefined;
    return saveChanges([], deletion);
  }

  return {
    flushDraft,
    deleteDraft,
    storeDraft(value) {
      pendingValue = value;
      if (timer === undefined) flushAndThrottle();
    },
    async closeDraft(commit = deleteDraft) {
      if (isClosed) return false;
      isClosed = true;
      isClosed = await commit(deletion);
      flushDraft();
      return isClosed;
    },
  };
}
