import type { MedicationPlan } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '@/data';
import {
  ActionButton,
  DatePickerField,
  FormOptionField,
  FormTextField,
  ScreenLayout,
  SurfaceCard,
} from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { supplyText as text } from '@/i18n/supply';
import { usePackForm } from './usePackForm';

const REORDER_LEAD_DAYS = [null, 3, 7, 10, 14, 21];

export function PackForm({ plan }: { plan: MedicationPlan }): ReactElement {
  const today = useToday();
  const { control, isEditing, submitForm, stopTracking } = usePackForm(plan, today);
  const openedDate = useController({ control, name: 'openedDate' });
  const useByDate = useController({ control, name: 'useByDate' });
  const reorderLeadDays = useWatch({ control, name: 'reorderLeadDays' });
  return (
    <ScreenLayout
      title={text.formatTitle(plan.form)}
      footer={<ActionButton label={text.formatSave(plan.form)} onPress={submitForm} />}
    >
      <SurfaceCard>
        <FormTextField
          control={control}
          name="doseCount"
          label={text.doseCount}
          hint={text.doseCountHints[plan.form]}
          inputMode="numeric"
        />
        <DatePickerField
          label={text.openedDate}
          hint={text.openedDateHint}
          value={openedDate.field.value}
          error={openedDate.fieldState.error?.message}
          today={today}
          onChange={openedDate.field.onChange}
        />
        <DatePickerField
          label={text.useByDate}
          hint={text.useByDateHint}
          value={useByDate.field.value}
          error={useByDate.fieldState.error?.message}
          today={today}
          onChange={useByDate.field.onChange}
        />
        {useByDate.field.value !== null && (
          <ActionButton
            label={text.clearUseByDate}
            variant="plain"
            size="compact"
            onPress={() => useByDate.field.onChange(null)}
          />
        )}
      </SurfaceCard>
      <SurfaceCard>
        <FormOptionField
          control={control}
          name="reorderLeadDays"
          label={text.reorder}
          hint={text.reorderHint}
          options={REORDER_LEAD_DAYS.map((value) => ({ value, label: text.formatLeadTime(value) }))}
        />
        {reorderLeadDays !== null && <NotificationAccessNotice isUnsaved />}
      </SurfaceCard>
      {isEditing && <ActionButton label={text.stop} variant="destructive" onPress={stopTracking} />}
    </ScreenLayout>
  );
}
