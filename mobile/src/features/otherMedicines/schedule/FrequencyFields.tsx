import { FREQUENCY_OPTIONS, ISO_WEEKDAYS } from '@cairnwell/core/otherMedicines';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '@/data';
import {
  Chip,
  DatePickerField,
  FieldFrame,
  FormOptionField,
  FormTextField,
  SurfaceCard,
  SwitchRow,
  WrapRow,
} from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { formatIsoWeekday } from '@/i18n/reminders';
import { DoseTimesField } from './DoseTimesField';
import type { ScheduleFormControl } from './useScheduleForm';

const { form: text, frequencies } = otherMedicinesText;

interface FieldProps {
  control: ScheduleFormControl;
}

function WeekdaysField({ control }: FieldProps): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'weekdays' });
  return (
    <FieldFrame ref={ref} label={text.weekdays} error={fieldState.error?.message}>
      <WrapRow role="group" aria-label={text.weekdays}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatIsoWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(xor(field.value, [weekday]))}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

function IntervalFields({ control }: FieldProps): ReactElement {
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'anchorDate' });
  return (
    <>
      <FormTextField
        control={control}
        name="intervalDays"
        label={text.intervalDays}
        unit={text.intervalUnit}
        inputMode="numeric"
      />
      <DatePickerField
        ref={ref}
        label={text.anchorDate}
        hint={text.anchorDateHint}
        error={fieldState.error?.message}
        value={field.value ?? startDate}
        today={today}
        onChange={field.onChange}
      />
    </>
  );
}

export function FrequencyFields({ control }: FieldProps): ReactElement {
  const frequency = useWatch({ control, name: 'frequency' });
  const { field: remindersOn } = useController({ control, name: 'remindersOn' });
  return (
    <SurfaceCard>
      <FormOptionField
        control={control}
        name="frequency"
        label={text.frequency}
        options={FREQUENCY_OPTIONS.map((value) => ({ value, label: frequencies[value] }))}
      />
      {frequency === 'weekdays' && <WeekdaysField control={control} />}
      {frequency === 'interval' && <IntervalFields control={control} />}
      {frequency !== 'asNeeded' && (
        <>
          <DoseTimesField control={control} />
          <SwitchRow
            title={text.reminders}
            value={remindersOn.value}
            onChange={remindersOn.onChange}
          />
          {remindersOn.value && <NotificationAccessNotice isUnsaved />}
        </>
      )}
    </SurfaceCard>
  );
}
