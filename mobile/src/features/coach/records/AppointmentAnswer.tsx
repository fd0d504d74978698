import { listOpenQuestions, listUpcomingAppointments } from '@cairnwell/core/appointments';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { LoadingIndicator } from '@/design';
import { formatAppointmentTime } from '@/features/medication';
import { coachText } from '@/i18n/coach';
import { joinDetails, preventFigureBreaks } from '@/i18n/common';
import { FigureText } from './FigureText';

const text = coachText.records;

export function AppointmentAnswer(): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('appointment');
  const questions = useRecords('reviewQuestion');
  if (isLoading || questions.isLoading) return <LoadingIndicator />;
  const appointments = listUpcomingAppointments(records, today);
  const [appointment] = appointments;
  const questionCount = listOpenQuestions(questions.records, appointments, appointment).length;
  return (
    <FigureText
      title={appointment ? formatAppointmentTime(appointment, today) : text.noAppointment}
      detail={joinDetails(
        appointment?.clinician,
        questionCount > 0 && preventFigureBreaks(text.formatSavedQuestions(questionCount)),
      )}
    />
  );
}
