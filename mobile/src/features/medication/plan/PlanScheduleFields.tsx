import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SurfaceCard, SwitchRow, TimePickerField } from '@/design';
import { FormDateField } from '@/features/common';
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
  const doseTime = useController({ control, name: 'doseTime' });
  const remindersOn = useController({ control, name: 'remindersOn' });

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
      <FormDateField control={control} name="startDate" label={text.startDate} today={today} />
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
