import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { navigateBack, requestConfirmation } from '@/design';
import { commonText } from '@/i18n/common';

/**
 * Asks before the screen closes while `hasUnsavedInput` is true. Returns a function that leaves
 * without asking, by going back unless it is given another navigation.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate?: () => void) => void {
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLeaving, ({ repeat }) => {
    void requestConfirmation({ ...commonText.discard, isDestructive: true }).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsLeaving(true);
      repeat();
    });
  });
  return (navigate) => {
    setIsLeaving(true);
    disablePrevention();
    (navigate ?? navigateBack)();
  };
}
