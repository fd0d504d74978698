import { formatFullDate, toLocalDate, type EntryTime } from '@cairnwell/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useToday } from '@/data';
import { NoticeBanner, type FormFieldProps } from '@/design';
import { logText } from '@/i18n/log';
import { useEntryDay } from './useEntryDay';

/** Names the date in the time field `name`, in a form that was opened for an earlier day. */
export function EntryDayNotice<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, EntryTime | null>): ReactElement | null {
  const today = useToday();
  const { earlierDate } = useEntryDay();
  const entryTime: EntryTime | null = useWatch({ control, name });
  if (!earlierDate) return null;
  const date = entryTime ? toLocalDate(entryTime.timestamp, entryTime.utcOffsetMinutes) : today;
  return (
    <NoticeBanner
      icon={CalendarDays}
      message={logText.formatLoggingFor(formatFullDate(date, today))}
    />
  );
}
