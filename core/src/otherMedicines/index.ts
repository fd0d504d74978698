export {
  getMedicineDoseDate,
  listChecklistItems,
  type ChecklistItem,
  type MedicineDetails,
} from './checklist';
export { formatOtherMedicine } from './display';
export {
  countChecklistItems,
  summarizeChecklists,
  type ChecklistCounts,
  type ChecklistSummary,
} from './doseCounts';
export { createMedicineDoseFormSchema, createMedicineDoseFormValues } from './doseForm';
export {
  buildMedicineDoseFields,
  buildUnscheduledDoseFields,
  getScheduledDoseId,
  listDueMedicineDoses,
  listUnloggedMedicineDoses,
  type DueMedicineDose,
  type MedicineDoseFields,
} from './dueDoses';
export {
  listEffectivePeriods,
  listOtherMedicines,
  summarizeMedicinePeriods,
  type OtherMedicine,
} from './medicines';
export { changeSchedule, stopMedicine, type ScheduleSettings } from './scheduleChanges';
export {
  createScheduleFormSchema,
  createScheduleFormValues,
  FREQUENCY_OPTIONS,
  ISO_WEEKDAYS,
  suggestDoseTime,
  type ScheduleFormValues,
} from './scheduleForm';
export { listSchedulesOnDate } from './schedules';
