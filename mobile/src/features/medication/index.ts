export { NextDoseCard, SimpleNextDoseCard } from './NextDoseCard';
export { DoseEntryScreen } from './dose/DoseEntryScreen';
export { InjectionSiteThumbnail } from './dose/InjectionSiteThumbnail';
export { MedicationOverviewScreen } from './overview/MedicationOverviewScreen';
export { PlanEditorScreen } from './plan/PlanEditorScreen';
export { PlanHistoryScreen } from './plan/PlanHistoryScreen';
export { PackEditorScreen } from './supply/PackEditorScreen';
export { useDoseSchedule } from './useDoseSchedule';
export { useNextDoseSummary } from './useNextDoseSummary';
