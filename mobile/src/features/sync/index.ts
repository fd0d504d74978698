export { SyncNotice } from './SyncNotice';
export { SyncScreen } from './SyncScreen';
export { SyncStatusRow } from './SyncStatusRow';
