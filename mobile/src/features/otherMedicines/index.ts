export { useChecklist } from './checklist/useChecklist';
export { describeFrequency, describeOutcome } from './descriptions';
export { MedicineDetailsScreen } from './details/MedicineDetailsScreen';
export { MedicineDoseScreen } from './dose/MedicineDoseScreen';
export { MedicineDayScreen } from './MedicineDayScreen';
export { otherMedicinesTracker } from './otherMedicinesTracker';
export { MedicineScheduleScreen } from './schedule/MedicineScheduleScreen';
