export { AppLockGate } from './AppLockGate';
export { LockOfferCard } from './LockOfferCard';
export { lockOfferTask } from './lockOfferTask';
export { PrivacyRow } from './PrivacyRow';
export { PrivacyScreen } from './PrivacyScreen';
export { getAppLock, useAppLockState } from './useAppLock';
