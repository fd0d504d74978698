export { getCountedDate, listCountedDoses, listUnloggedDoses } from './adherence';
export {
  countPackDoses,
  listSkippableDates,
  proposeDoseLinks,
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
export {
  createDoseFormSchema,
  createPlanFormSchema,
  createPlanFormValues,
  type DoseFormValues,
  type PlanFormValues,
} from './forms';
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
export {
  findCurrentPlan,
  findNearestPlan,
  findPlanOnDate,
  isMedicineChange,
  listPlanPeriods,
  listTreatmentBreaks,
} from './periods';
export { getDoseDate, getLaterDate } from './plannedDates';
export { buildPlanFields, type PlanSettings } from './plans';
export {
  calculateSchedule,
  getScheduleStatus,
  hasScheduleHistory,
  listReminderTimes,
  listUpcomingDoses,
  type DoseSchedule,
} from './schedule';
