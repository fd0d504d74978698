export type { ReportDocument, ReportFact, ReportSection, ReportTable } from './document';
export { escapeHtml, renderReportHtml } from './html';
export {
  DEFAULT_REPORT_OPTIONS,
  listAvailableSections,
  REPORT_PERIODS,
  REPORT_PRESETS,
  type ReportOptions,
  type ReportPeriod,
  type ReportSectionName,
} from './options';
export { REPORT_PAGE } from './page';
export { sampleWeights, type WeightSampling } from './weightSamples';
