import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '@/design';
import { confirmDiscard } from './confirmDiscard';

/**
 * Asks before the screen closes while `hasUnsavedInput` is true, and awaits `onDiscard` if the user
 * agrees. Returns a function that goes back without asking.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<unknown>,
): () => void {
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLeaving, ({ repeat }) => {
    void confirmDiscard().then(async (isConfirmed) => {
      if (!isConfirmed) return;
      await onDiscard?.();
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
