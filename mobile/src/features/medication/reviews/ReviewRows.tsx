import {
  findImminentAppointment,
  listOpenQuestions,
  listUpcomingAppointments,
} from '@cairnwell/core/appointments';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile, useRecords, useToday } from '@/data';
import { MenuRow, RowGroup, spaces } from '@/design';
import { appointmentText as text } from '@/i18n/appointments';
import { joinDetails, preventPhraseBreaks } from '@/i18n/common';
import { formatAppointmentTime } from './describeAppointment';

export function ReviewRow({
  isClinicianHidden = false,
}: {
  isClinicianHidden?: boolean;
}): ReactElement {
  const today = useToday();
  const appointments = listUpcomingAppointments(useRecords('appointment').records, today);
  const [appointment] = appointments;
  const questionCount = listOpenQuestions(
    useRecords('reviewQuestion').records,
    appointments,
    appointment,
  ).length;
  const details = joinDetails(
    appointment && formatAppointmentTime(appointment, today),
    !isClinicianHidden && appointment?.clinician,
    questionCount > 0 && text.formatQuestionCount(questionCount),
  );
  return (
    <RowGroup>
      <MenuRow
        icon={CalendarClock}
        color="medication"
        title={appointment ? text.next : text.title}
        subtitle={preventPhraseBreaks(details) || text.hint}
        onPress={() => router.navigate('/medication/reviews')}
      />
    </RowGroup>
  );
}

/** Follows Home's dose card in the last week before an appointment. */
export function ImminentReviewRow(): ReactElement | null {
  const { discreetMode } = useProfile();
  const appointment = findImminentAppointment(useRecords('appointment').records, useToday());
  if (!appointment) return null;
  return (
    <View style={styles.container}>
      <ReviewRow isClinicianHidden={discreetMode} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spaces.md } });
