export { NextDoseCard, SimpleNextDoseCard } from './NextDoseCard';
export { DoseEntryScreen } from './dose/DoseEntryScreen';
export { MedicationOverviewScreen } from './overview/MedicationOverviewScreen';
export { PlanEditorScreen } from './plan/PlanEditorScreen';
export { PackEditorScreen } from './supply/PackEditorScreen';
export { useNextDoseSummary } from './useNextDoseSummary';
