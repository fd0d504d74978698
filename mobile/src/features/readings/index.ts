export { describeVitalContext, describeVitalRange } from './descriptions';
export { ReadingsScreen } from './ReadingsScreen';
export { readingsTracker } from './readingsTracker';
export { createVitalChart } from './vitalChart';
export { VitalTrend } from './VitalChartCard';
export { VitalEntryScreen } from './VitalEntryScreen';
