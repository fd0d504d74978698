import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSaveOnce } from './useSaveOnce';
import type { SaveChanges } from './useSaveChanges';

/** For a form screen: guards unsaved input, saves once, and goes back. A failed save keeps the form. */
export function useSaveAndClose(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<unknown>,
): SaveChanges {
  return useSaveOnce(useDiscardGuard(hasUnsavedInput, onDiscard));
}
