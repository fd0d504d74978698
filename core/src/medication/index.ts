export { getCountedDate, listCountedDoses, listUnloggedDoses } from './adherence';
export {
  listSkippableDates,
  proposeDoseLinks,
  resolveDoseLinks,
  type TreatmentRecords,
} from './doseLinks';
export {
  buildDoseFields,
  buildDosePatch,
  findDoubleDoseIds,
  findLastInjection,
  findNearbyDose,
  getDoseForm,
  type DoseDetails,
} from './doses';
export { createDoseFormSchema, createStrengthSchema, type DoseFormValues } from './doseForm';
export {
  DOSE_FRACTION_DIGIT_COUNT,
  findMedicineByBrand,
  formatMedicine,
  formatStrength,
  isDailyMedicine,
  isMarketedStrength,
  isSameMedicine,
  UK_MEDICINES,
} from './medicines';
export { countPackDoses } from './packUse';
export {
  findCurrentPlan,
  findNearestPlan,
  findPeriodOnDate,
  findPlannedStop,
  findPlanOnDate,
  isMedicineChange,
  isUnrecordedBreak,
  listPlanPeriods,
  listTreatmentBreaks,
  type PlanPeriod,
  type TreatmentBreak,
} from './periods';
export { getDoseDate, getLaterDate } from './plannedDates';
export {
  cancelStop,
  changePlan,
  correctPlan,
  listMisnamedPacks,
  removePlan,
  stopTreatment,
  type PlanWrite,
} from './planChanges';
export {
  createCorrectionFormValues,
  createPlanFormSchema,
  createPlanFormValues,
  createPrescriptionSchema,
  type PlanFormOutput,
  type PlanFormValues,
  type Prescription,
} from './planForm';
export {
  calculateSchedule,
  getScheduleStatus,
  hasScheduleHistory,
  isStartDateUnconfirmed,
  listReminderTimes,
  listUpcomingDoses,
  type DoseSchedule,
} from './schedule';
