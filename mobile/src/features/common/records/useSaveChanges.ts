import { useRef } from 'react';
import {
  addGoalHistory,
  commitChanges,
  invertChanges,
  RecordDeletedError,
  useActiveSession,
  type CommitOptions,
  type LocalStore,
  type RecordChange,
} from '@/data';
import { showToast } from '@/design';
import { commonText } from '@/i18n/common';
import { useServices, type AppServices } from '@/services';

export interface SaveOptions extends CommitOptions {
  /** Shown in a toast once the changes are on disk. Without it a successful save is silent. */
  message?: string;
  /** Whether the toast offers Undo. Defaults to true. */
  canUndo?: boolean;
}

/** Resolves with false, after telling the user, when nothing was saved. */
export type SaveChanges = (
  changes: readonly RecordChange[],
  options?: SaveOptions,
) => Promise<boolean>;

/** `SaveChanges` for a user action that has no screen. */
export async function saveChanges(
  store: LocalStore,
  services: AppServices,
  changes: readonly RecordChange[],
  { message, canUndo = true, ...commitOptions }: SaveOptions = {},
): Promise<boolean> {
  try {
    const appliedChanges = await commitChanges(
      store,
      addGoalHistory(store, changes),
      commitOptions,
    );
    if (!message) return true;
    const undoChanges = (): Promise<boolean> =>
      saveChanges(store, services, invertChanges(appliedChanges, store.options.createId), {
        message: commonText.undone,
        canUndo: false,
      });
    showToast({
      message,
      action: canUndo ? { label: commonText.undo, onPress: undoChanges } : undefined,
    });
    services.system.playHaptic('success');
    return true;
  } catch (error) {
    const isDeleted = error instanceof RecordDeletedError;
    if (!isDeleted) services.crashReporter.reportError(error);
    showToast({
      message: isDeleted ? commonText.errors.recordDeleted : commonText.errors.saveFailed,
    });
    return false;
  }
}

interface SaveHookOptions {
  /** Called after a successful save. A form screen passes the result of `useDiscardGuard`. */
  onSaved?: () => void;
  /** Ignores calls during a save and after a successful one. Defaults to true with `onSaved`. */
  once?: boolean;
}

/** Returns the function through which a screen stores one user action. */
export function useSaveChanges({ onSaved, once }: SaveHookOptions = {}): SaveChanges {
  const { store } = useActiveSession();
  const services = useServices();
  const isLocked = useRef(false);
  return async (changes, options) => {
    if (isLocked.current) return false;
    isLocked.current = once ?? onSaved !== undefined;
    const isSaved = await saveChanges(store, services, changes, options);
    if (isSaved) onSaved?.();
    else isLocked.current = false;
    return isSaved;
  };
}
