import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { selectDeviceValue, useActiveSession, type DraftName } from '@/data';
import { useSaveChanges } from '../records/useSaveChanges';
import { createDraftStorage, type DraftStorage } from './draftStorage';

/**
 * Returns the draft that the account's device value `name` held at mount, and its storage. A
 * delayed write is flushed at unmount and when the app leaves the foreground.
 */
export function useDraftStorage<Value>(name: DraftName): [Value | undefined, DraftStorage<Value>] {
  const { store } = useActiveSession();
  const saveChanges = useSaveChanges();
  const [restoredDraft] = useState(() => selectDeviceValue<Value>(store.state.getState(), name));
  const [storage] = useState(() => createDraftStorage<Value>(name, saveChanges));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', storage.flushDraft);
    return () => {
      subscription.remove();
      storage.flushDraft();
    };
  }, [storage]);

  return [restoredDraft, storage];
}
