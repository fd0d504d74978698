import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { navigateBack } from '@/design';

/** Goes back as soon as the screen is focused and `shouldClose` is true. */
export function useAutoClose(shouldClose: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigateBack();
    }, [shouldClose]),
  );
}
