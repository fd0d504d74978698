export {
  buildDoseFields,
  buildDosePatch,
  findDoubleDoseIds,
  findLastInjection,
  findLastTakenDose,
  findNearbyDose,
  getDoseDate,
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
  buildPlanFields,
  findCurrentPlan,
  findNewestPlan,
  isMedicineChange,
  type PlanSettings,
} from './plans';
export {
  calculateNextDoseAt,
  calculateSchedule,
  findUnloggedDoseTime,
  getScheduleStatus,
  listReminderTimes,
  type DoseSchedule,
} from './schedule';
