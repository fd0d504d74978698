export { DoseCycleScreen } from './doseCycle/DoseCycleScreen';
export { ProgressOverviewScreen } from './ProgressOverviewScreen';
export { createMetricColumn, describeSummary, partitionMetrics } from './metricColumns';
export { useDailyMetrics, type DailyMetric } from './useDailyMetrics';
