export { BatchesScreen } from './batches/BatchesScreen';
export { ImportHistoryRow } from './ImportHistoryRow';
export { ImportScreen } from './ImportScreen';
