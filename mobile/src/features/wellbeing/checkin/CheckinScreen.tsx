import { localDateSchema } from '@cairnwell/core/entities';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDayRecords, useToday } from '@/data';
import { LoadingIndicator, ScreenLayout } from '@/design';
import { wellbeingText } from '@/i18n/wellbeing';
import { CheckinForm } from './CheckinForm';

/** Opens the check-in of the `date` parameter, or of today when that is absent, invalid or later. */
export function CheckinScreen(): ReactElement {
  const params = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const requestedDate = localDateSchema.safeParse(params.date).data;
  const targetDate = requestedDate && requestedDate < today ? requestedDate : today;
  // Follows midnight or a new link only while the form is untouched, so that no answer is lost.
  const [date, setDate] = useState(targetDate);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  if (date !== targetDate && !hasUnsavedInput) setDate(targetDate);

  const { records, isLoading } = useDayRecords('wellbeingCheckin', date);
  if (isLoading && !hasUnsavedInput) {
    return (
      <ScreenLayout title={wellbeingText.checkIn}>
        <LoadingIndicator />
      </ScreenLayout>
    );
  }
  return (
    <CheckinForm
      key={date}
      initialDay={{ date, checkin: records[0] }}
      today={today}
      onDirtyChange={setHasUnsavedInput}
    />
  );
}
