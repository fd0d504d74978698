import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_FULL_HEADER_WINDOW_HEIGHT = 480;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True while the keyboard is open, or in a short window such as a split screen. */
export function useIsHeightConstrained(): boolean {
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height < MIN_FULL_HEADER_WINDOW_HEIGHT || isKeyboardOpen;
}
