export {
  findImminentAppointment,
  listOpenQuestions,
  listUpcomingAppointments,
} from './appointments';
export {
  createAppointmentFormSchema,
  createQuestionFormSchema,
  type AppointmentFormValues,
} from './forms';
