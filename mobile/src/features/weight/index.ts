export { MeasurementEntryScreen } from './entry/MeasurementEntryScreen';
export { MeasurementsScreen } from './history/MeasurementsScreen';
export { createMeasurementSeries, describeReadings, formatReadingValue } from './measurementSeries';
export { weightTracker } from './weightTracker';
