import {
  createEntryTime,
  toLocalDate,
  toLocalTime,
  moveEntryTime,
  type EntryTime,
  type LocalDate,
  type LocalTime,
} from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { commonText } from '@/i18n/common';
import { AdaptiveRow } from '../components/AdaptiveRow';
import { FieldFrame, type FormFieldProps } from './FieldFrame';
import { DatePickerField, TimePickerField } from './PickerFields';

function resolveEntryTime(
  entryTime: EntryTime | null,
  date: LocalDate,
  time: LocalTime | null,
): EntryTime {
  const now = Date.now();
  return moveEntryTime(entryTime ?? createEntryTime(now), date, time ?? toLocalTime(now));
}

/** When an entry happened. Null means "now"; `createEntryTimeSchema` resolves it on submit. */
export function FormEntryTimeField<Values extends FieldValues, Output>({
  control,
  name,
  today,
  isDateOnly,
}: FormFieldProps<Values, Output, EntryTime | null> & {
  today: LocalDate;
  isDateOnly?: boolean;
}): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const entryTime: EntryTime | null = field.value;
  const date = entryTime ? toLocalDate(entryTime.timestamp, entryTime.utcOffsetMinutes) : today;
  const time = entryTime ? toLocalTime(entryTime.timestamp, entryTime.utcOffsetMinutes) : null;
  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <AdaptiveRow>
        <DatePickerField
          label={commonText.date}
          value={date}
          today={today}
          maximumDate={today}
          onChange={(nextDate) => field.onChange(resolveEntryTime(entryTime, nextDate, time))}
        />
        {!isDateOnly && (
          <TimePickerField
            label={commonText.time}
            value={time}
            onChange={(nextTime) => field.onChange(resolveEntryTime(entryTime, date, nextTime))}
          />
        )}
      </AdaptiveRow>
    </FieldFrame>
  );
}
