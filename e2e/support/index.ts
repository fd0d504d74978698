export { expect } from '@playwright/test';
export {
  createAccount,
  createEmailAddress,
  type AccountOptions,
  type TestAccount,
} from './accounts';
export { choosePickerValue, goOffline, goOnline, resumeApp } from './device';
export { API_URL } from './environment';
export { test } from './fixtures';
export { listEmails, readEmailedCode } from './inbox';
export { extendTimeouts, waitForBackgroundWork, waitForLaunch } from './pendingWork';
export { doubleTap } from './taps';
