import type { Appointment, ReviewQuestion } from '@cairnwell/core/entities';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { ActionButton, MenuRow, RowGroup, useIsStackedLayout } from '@/design';
import { appointmentText as text } from '@/i18n/appointments';
import { joinDetails } from '@/i18n/common';
import { supplyText } from '@/i18n/supply';
import { formatAppointmentTime } from './describeAppointment';
import { QuestionRow } from './QuestionRow';

interface AppointmentCardProps {
  /** Absent while questions are collected without a date. */
  appointment: Appointment | undefined;
  questions: readonly ReviewQuestion[];
  onEdit: () => void;
  onEditQuestion: (question?: ReviewQuestion) => void;
}

export function AppointmentCard({
  appointment,
  questions,
  onEdit,
  onEditQuestion,
}: AppointmentCardProps): ReactElement {
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const leadDays = appointment?.reminderLeadDays ?? null;
  const reminder = leadDays !== null && text.formatReminder(supplyText.formatLeadTime(leadDays));
  return (
    <RowGroup>
      <MenuRow
        icon={isStacked ? undefined : CalendarClock}
        color="medication"
        title={appointment ? formatAppointmentTime(appointment, today) : text.next}
        titleVariant="label"
        subtitle={appointment ? joinDetails(appointment.clinician, reminder) : text.noDate}
        onPress={onEdit}
      />
      {questions.map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          onEdit={() => onEditQuestion(question)}
        />
      ))}
      <ActionButton
        label={text.question.add}
        icon={Plus}
        variant="plain"
        onPress={() => onEditQuestion()}
      />
    </RowGroup>
  );
}
