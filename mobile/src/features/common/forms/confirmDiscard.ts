import { requestConfirmation } from '@/design';
import { commonText } from '@/i18n/common';

/** Resolves with true if the user agrees to discard unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({ ...commonText.discard, isDestructive: true });
}
