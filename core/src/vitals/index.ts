export { formatVital, formatVitalFigure, VITAL_UNITS, type VitalKind } from './display';
export { createVitalFormSchema, createVitalFormValues, type VitalFormValues } from './form';
export {
  convertGlucoseToMmolPerL,
  correctVital,
  createManualVital,
  summarizeVitals,
  type VitalEntry,
  type VitalSummary,
} from './readings';
