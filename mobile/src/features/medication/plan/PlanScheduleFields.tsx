import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DatePickerField, SurfaceCard, SwitchRow, TimePickerField } from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { formatInterval, medicationText } from '@/i18n/medication';
import { ShortcutTextField } from '../ShortcutTextField';
import type { PlanFormControl } from './usePlanForm';

const text = medicationText.plan;
const COMMON_INTERVAL_DAYS = [7, 1];

interface PlanScheduleFieldsProps {
  control: PlanFormControl;
  today: LocalDate;
}

export function PlanScheduleFields({ control, today }: PlanScheduleFieldsProps): ReactElement {
  const startDate = useController({ control, name: 'startDate' });
  const doseTime = useController({ control, name: 'doseTime' });
  const remindersOn = useController({ control, name: 'remindersOn' });

  function changeStartDate(date: LocalDate): void {
    startDate.field.onChange(date);
    // Marks the field as touched, so that a later change of medicine keeps the chosen date.
    startDate.field.onBlur();
  }

  return (
    <SurfaceCard>
      <ShortcutTextField
        control={control}
        name="intervalDays"
        label={text.interval}
        inputMode="numeric"
        shortcutsLabel={text.intervalShortcuts}
        shortcuts={COMMON_INTERVAL_DAYS.map((dayCount) => ({
          value: String(dayCount),
          label: formatInterval(dayCount),
        }))}
      />
      <DatePickerField
        label={text.startDate}
        value={startDate.field.value}
        error={startDate.fieldState.error?.message}
        today={today}
        onChange={changeStartDate}
      />
      <TimePickerField
        label={text.doseTime}
        value={doseTime.field.value}
        onChange={doseTime.field.onChange}
      />
      <SwitchRow
        title={text.reminders}
        subtitle={text.remindersHint}
        value={remindersOn.field.value}
        onChange={remindersOn.field.onChange}
      />
      {remindersOn.field.value && <NotificationAccessNotice isUnsaved />}
    </SurfaceCard>
  );
}
