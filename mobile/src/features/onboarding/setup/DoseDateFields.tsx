import type { SetupAnswers } from '@cairnwell/core/setup';
import { addDays, formatCompactDate, formatWeekday, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useToday } from '@/data';
import { OptionGroup, SurfaceCard, TimePickerField } from '@/design';
import { FormDateField } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { onboardingText } from '@/i18n/onboarding';

const text = onboardingText.medication;
const RECENT_DAY_COUNT = 7;

function listRecentDates(today: LocalDate): { value: LocalDate; label: string }[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const value = addDays(today, -index);
    return { value, label: index < 2 ? formatCompactDate(value, today) : formatWeekday(value) };
  });
}

export function DoseDateFields({ form }: { form: UseFormReturn<SetupAnswers> }): ReactElement {
  const today = useToday();
  const { control, setValue } = form;
  const hasStarted = useController({ control, name: 'hasStarted' }).field;
  const doseDate = useController({ control, name: 'doseDate' }).field;
  const doseTime = useController({ control, name: 'doseTime' }).field;

  function changeStage(value: boolean): void {
    if (value === hasStarted.value) return;
    // A planned date must not become a taken dose.
    setValue('doseDate', null);
    setValue('progressStartDate', null);
    hasStarted.onChange(value);
  }

  return (
    <SurfaceCard>
      <OptionGroup
        label={text.stage}
        appearance="segments"
        options={text.stages}
        value={hasStarted.value}
        onChange={changeStage}
      />
      <FormDateField
        control={control}
        name="doseDate"
        label={hasStarted.value ? text.lastDose : text.firstDose}
        today={today}
        maximumDate={hasStarted.value ? today : undefined}
      />
      {hasStarted.value && (
        <>
          <OptionGroup
            label={text.recentDays}
            options={listRecentDates(today)}
            value={doseDate.value}
            onChange={doseDate.onChange}
          />
          <FormDateField
            control={control}
            name="progressStartDate"
            label={onboardingText.startDate}
            hint={text.startDateHint}
            today={today}
            maximumDate={today}
          />
        </>
      )}
      <TimePickerField
        label={medicationText.plan.doseTime}
        value={doseTime.value}
        onChange={doseTime.onChange}
      />
    </SurfaceCard>
  );
}
