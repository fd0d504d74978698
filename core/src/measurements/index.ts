export { calculateBmi, listChartReadings } from './bmi';
export {
  calculateDisplayedChange,
  formatAmount,
  formatMeasurement,
  formatMeasurementChange,
  getDisplayUnit,
  type DisplayUnit,
} from './display';
export {
  createMeasurementFormSchema,
  createMeasurementInput,
  getAmountRange,
  parseMeasurementInput,
  type MeasurementFormValues,
} from './form';
export {
  createCorrection,
  createManualReading,
  filterReadingsByKind,
  getReadingDate,
  getReadingValue,
  isEstimatedKind,
  isManualReading,
  revertCorrection,
  type MeasurementEntry,
} from './readings';
export { listStrengthPeriods, STRENGTH_PERIOD_EXTENSION_DAY_COUNT } from './strengthPeriods';
export {
  calculateChange,
  CHART_RANGES,
  getRangeStartDate,
  hasWeightReading,
  type ChartRange,
} from './summary';
export { calculateTrend, type TimedValue } from './trend';
