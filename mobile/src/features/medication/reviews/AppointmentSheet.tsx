import {
  createAppointmentFormSchema,
  type AppointmentFormValues,
} from '@cairnwell/core/appointments';
import { MAX_NAME_LENGTH, type Appointment } from '@cairnwell/core/entities';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  createRecord,
  deleteRecord,
  patchRecord,
  useActiveSession,
  useRecords,
  useToday,
} from '@/data';
import { FormOptionField, FormTextField, TimePickerField } from '@/design';
import { FormDateField, FormSheet, useSaveChanges } from '@/features/common';
import { appointmentText as text } from '@/i18n/appointments';
import { supplyText } from '@/i18n/supply';

const REMINDER_LEAD_DAYS = [null, 1, 3, 7];
const NEW_VALUES: AppointmentFormValues = {
  date: null,
  time: null,
  clinician: '',
  reminderLeadDays: 1,
};

interface AppointmentSheetProps {
  /** Absent for a new one. */
  appointment: Appointment | undefined;
  onClose: () => void;
}

export function AppointmentSheet({ appointment, onClose }: AppointmentSheetProps): ReactElement {
  const today = useToday();
  const { getNow } = useActiveSession().store.options;
  const questions = useRecords('reviewQuestion').records;
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createAppointmentFormSchema()),
    defaultValues: appointment
      ? { ...appointment, clinician: appointment.clinician ?? '' }
      : NEW_VALUES,
  });
  const time = useController({ control, name: 'time' }).field;
  const submitForm = handleSubmit((fields) =>
    saveChanges(
      [
        appointment
          ? patchRecord('appointment', appointment.id, fields)
          : createRecord('appointment', { ...fields, createdAt: getNow() }),
      ],
      { message: text.saved },
    ),
  );

  // Undo restores the appointment under a new id, and relinks only the records of the same commit.
  function removeAppointment(id: string): Promise<boolean> {
    const questionChanges = questions
      .filter(({ appointmentId }) => appointmentId === id)
      .map((question) => patchRecord('reviewQuestion', question.id, { appointmentId: null }));
    return saveChanges([deleteRecord('appointment', id), ...questionChanges], {
      message: text.removed,
    });
  }

  return (
    <FormSheet
      title={appointment ? text.edit : text.add}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onRemove={appointment && (() => removeAppointment(appointment.id))}
      onClose={onClose}
    >
      <FormDateField control={control} name="date" label={text.date} today={today} />
      <TimePickerField
        label={text.time}
        placeholder={text.noTime}
        value={time.value}
        onChange={time.onChange}
        onClear={time.value ? () => time.onChange(null) : undefined}
      />
      <FormTextField
        control={control}
        name="clinician"
        label={text.clinician}
        placeholder={text.clinicianPlaceholder}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormOptionField
        control={control}
        name="reminderLeadDays"
        label={text.reminder}
        options={REMINDER_LEAD_DAYS.map((value) => ({
          value,
          label: supplyText.formatLeadTime(value),
        }))}
      />
    </FormSheet>
  );
}
