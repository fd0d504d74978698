import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SurfaceCard, SwitchRow, TimePickerField } from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { formatInterval, medicationText } from '@/i18n/medication';
import { ShortcutTextField } from '../ShortcutTextField';
import type { PlanFormControl } from './usePlanForm';

const text = medicationText.plan;
const COMMON_INTERVAL_DAYS = [7, 1];

interface PlanScheduleFieldsProps {
  control: PlanFormControl;
  /** The date fields. */
  children: ReactNode;
}

export function PlanScheduleFields({ control, children }: PlanScheduleFieldsProps): ReactElement {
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
      {children}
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
