import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '@/design';
import { confirmDiscard } from './confirmDiscard';

/**
 * Asks before the screen closes while `hasUnsavedInput` is true. Returns a function that goes back
 * without asking.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLeaving, ({ repeat }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsLeaving(true);
      repeat();
    });
  });
  return () => {
    setIsLeaving(true);
    disablePrevention();
    navigateBack();
  };
}
