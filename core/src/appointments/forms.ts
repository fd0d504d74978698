import type * as z from 'zod';
import {
  appointmentSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  reviewQuestionSchema,
  type Appointment,
  type ReviewQuestion,
} from '../entities';
import { createOptionalTextSchema } from '../forms';
import type { LocalDate } from '../time';

type AppointmentSettings = Pick<Appointment, 'date' | 'time' | 'clinician' | 'reminderLeadDays'>;
type QuestionSettings = Pick<ReviewQuestion, 'text' | 'appointmentId' | 'isAsked'>;

export interface AppointmentFormValues extends Omit<AppointmentSettings, 'date' | 'clinician'> {
  date: LocalDate | null;
  clinician: string;
}

export function createAppointmentFormSchema(): z.ZodType<
  AppointmentSettings,
  AppointmentFormValues
> {
  return appointmentSchema.pick({ time: true, reminderLeadDays: true }).extend({
    date: localDateSchema
      .nullable()
      .refine((date) => date !== null, 'Choose a date.')
      .pipe(localDateSchema),
    clinician: createOptionalTextSchema(MAX_NAME_LENGTH),
  });
}

export function createQuestionFormSchema(): z.ZodType<QuestionSettings, QuestionSettings> {
  return reviewQuestionSchema.pick({ text: true, appointmentId: true, isAsked: true });
}
