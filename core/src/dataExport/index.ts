export { HISTORY_CSV_HEADER } from '../csvImport/types';
export { exportEndpoints, type ExportFormat } from './contracts';
export { formatDoseRows, formatWeightRows, listImportableParts } from './historyCsv';
