import { listOpenQuestions, listUpcomingAppointments } from '@cairnwell/core/appointments';
import type { Appointment, ReviewQuestion } from '@cairnwell/core/entities';
import { sortBy } from 'es-toolkit/array/sortBy';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { ActionButton, MenuRow, RowGroup, ScreenLayout } from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { appointmentText as text } from '@/i18n/appointments';
import { reportText } from '@/i18n/report';
import { AppointmentCard } from './AppointmentCard';
import { AppointmentSheet } from './AppointmentSheet';
import { formatAppointmentTime } from './describeAppointment';
import { QuestionRow } from './QuestionRow';
import { QuestionSheet } from './QuestionSheet';

interface OpenSheet {
  type: 'appointment' | 'question';
  appointment?: Appointment;
  question?: ReviewQuestion;
}

export function ReviewsScreen(): ReactElement {
  const today = useToday();
  const appointments = useRecords('appointment').records;
  const questions = useRecords('reviewQuestion').records;
  const [sheet, setSheet] = useState<OpenSheet>();
  const upcomingAppointments = listUpcomingAppointments(appointments, today);
  const pastAppointments = sortBy(
    appointments.filter(({ date }) => date < today),
    ['date'],
  ).reverse();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <ScreenLayout
      title={text.title}
      footer={<ActionButton label={text.add} onPress={() => setSheet({ type: 'appointment' })} />}
    >
      {(upcomingAppointments.length > 0 ? upcomingAppointments : [undefined]).map((appointment) => (
        <AppointmentCard
          key={appointment?.id ?? 'undated'}
          appointment={appointment}
          questions={listOpenQuestions(questions, upcomingAppointments, appointment)}
          onEdit={() => setSheet({ type: 'appointment', appointment })}
          onEditQuestion={(question) => setSheet({ type: 'question', appointment, question })}
        />
      ))}
      {upcomingAppointments.some(({ reminderLeadDays }) => reminderLeadDays !== null) && (
        <NotificationAccessNotice />
      )}
      <RowGroup>
        <MenuRow
          icon={FileText}
          title={reportText.link}
          subtitle={text.summaryHint}
          onPress={() => router.navigate('/summary')}
        />
      </RowGroup>
      <RowGroup title={text.question.asked}>
        {questions
          .filter(({ isAsked }) => isAsked)
          .reverse()
          .map((question) => (
            <QuestionRow
              key={question.id}
              question={question}
              onEdit={() => setSheet({ type: 'question', question })}
            />
          ))}
      </RowGroup>
      <RowGroup title={text.past}>
        {pastAppointments.map((appointment) => (
          <MenuRow
            key={appointment.id}
            title={formatAppointmentTime(appointment, today)}
            subtitle={appointment.clinician ?? undefined}
            onPress={() => setSheet({ type: 'appointment', appointment })}
          />
        ))}
      </RowGroup>
      {sheet?.type === 'appointment' && (
        <AppointmentSheet appointment={sheet.appointment} onClose={closeSheet} />
      )}
      {sheet?.type === 'question' && (
        <QuestionSheet
          appointment={sheet.appointment}
          question={sheet.question}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
