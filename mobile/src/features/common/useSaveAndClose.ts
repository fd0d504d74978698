import { useDiscardGuard } from './useDiscardGuard';
import type { SaveChanges } from './useSaveChanges';
import { useSaveOnce } from './useSaveOnce';

/** For a form screen: guards unsaved input, saves once, and goes back. A failed save keeps the form. */
export function useSaveAndClose(hasUnsavedInput: boolean): SaveChanges {
  const saveOnce = useSaveOnce();
  const leaveScreen = useDiscardGuard(hasUnsavedInput);
  return async (changes, options) => {
    const isSaved = await saveOnce(changes, options);
    if (isSaved) leaveScreen();
    return isSaved;
  };
}
