export { AccountDeletionScreen } from './AccountDeletionScreen';
export { ConsentsScreen } from './ConsentsScreen';
export { ConsentWithdrawalScreen } from './ConsentWithdrawalScreen';
export { DataExportScreen } from './DataExportScreen';
export { PasswordChangeScreen } from './PasswordChangeScreen';
export { SecurityScreen } from './SecurityScreen';
export { sharedFilesTask } from './sharedFilesTask';
