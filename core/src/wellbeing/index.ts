export {
  CHECKIN_RATINGS,
  createCheckinFormSchema,
  getCheckinId,
  toggleSymptom,
  type CheckinAnswers,
  type CheckinFormValues,
  type CheckinScale,
} from './checkins';
