import type { MedicationPlan } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '@/data';
import { ActionButton, FormOptionField, FormTextField, ScreenLayout, SurfaceCard } from '@/design';
import { FormDateField } from '@/features/common';
import { NotificationAccessNotice } from '@/features/reminders';
import { supplyText as text } from '@/i18n/supply';
import { usePackForm } from './usePackForm';

const REORDER_LEAD_DAYS = [null, 3, 7, 10, 14, 21];

export function PackForm({ plan }: { plan: MedicationPlan }): ReactElement {
  const today = useToday();
  const { control, isEditing, clearUseByDate, submitForm, stopTracking } = usePackForm(plan, today);
  const hasUseByDate = useWatch({ control, name: 'useByDate' }) !== null;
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
        <FormDateField
          control={control}
          name="openedDate"
          label={text.openedDate}
          hint={text.openedDateHint}
          today={today}
        />
        <FormDateField
          control={control}
          name="useByDate"
          label={text.useByDate}
          hint={text.useByDateHint}
          today={today}
        />
        {hasUseByDate && (
          <ActionButton
            label={text.clearUseByDate}
            variant="plain"
            size="compact"
            onPress={clearUseByDate}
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
