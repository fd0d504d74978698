import { AccessibilityInfo } from 'react-native';

/** True until the setting has been read. */
let isReduced = true;

function setIsReduced(value: boolean): void {
  isReduced = value;
}

export function isMotionReduced(): boolean {
  return isReduced;
}

/** Keeps `isMotionReduced` current. Returns the function that unsubscribes. */
export function subscribeToReducedMotion(): () => void {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced, () => setIsReduced(true));
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return () => subscription.remove();
}
