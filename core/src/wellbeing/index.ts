export {
  CHECKIN_RATINGS,
  CHECKIN_SCALES,
  createCheckinFormSchema,
  getCheckinId,
  hasAnyAnswer,
  toggleSymptom,
  type CheckinAnswers,
  type CheckinFormValues,
  type CheckinScale,
} from './checkins';
export { averageRating, countSymptomDays } from './summary';
export {
  createSymptomFormSchema,
  createSymptomNameSchema,
  type SymptomFormValues,
} from './symptomForms';
export {
  getSymptomKey,
  listBuiltInSymptoms,
  listDaySymptoms,
  listSymptomChoices,
  type DaySymptom,
  type SymptomReference,
} from './symptoms';
