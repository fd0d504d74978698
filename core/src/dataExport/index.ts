export { exportEndpoints, type ExportFormat } from './contracts';
export {
  formatDoseRows,
  formatWeightRows,
  HISTORY_CSV_HEADER,
  listImportableParts,
} from './historyCsv';
