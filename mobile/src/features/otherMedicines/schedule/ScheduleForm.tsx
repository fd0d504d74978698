import { MEDICINE_AMOUNT_UNITS } from '@cairnwell/core/entities';
import type { OtherMedicine } from '@cairnwell/core/otherMedicines';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '@/data';
import {
  ActionButton,
  FormOptionField,
  FormTextField,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
} from '@/design';
import { FormDateField } from '@/features/common';
import { commonText } from '@/i18n/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { FrequencyFields } from './FrequencyFields';
import { useScheduleForm } from './useScheduleForm';

const { form: text, unitNames } = otherMedicinesText;
const TITLES = {
  new: otherMedicinesText.add,
  current: text.changeTitle,
  upcoming: text.changeTitle,
  stopped: otherMedicinesText.details.restart,
};

export function ScheduleForm({ medicine }: { medicine?: OtherMedicine }): ReactElement {
  const today = useToday();
  const { control, submitForm } = useScheduleForm(medicine);
  const [unit, startDate] = useWatch({ control, name: ['unit', 'startDate'] });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const isChange = medicine?.status === 'current';
  return (
    <ScreenLayout
      title={TITLES[medicine?.status ?? 'new']}
      footer={<ActionButton label={commonText.save} onPress={submitForm} />}
    >
      <SurfaceCard>
        <FormTextField control={control} name="name" label={text.name} autoCorrect={false} />
        <FormTextField
          control={control}
          name="amount"
          label={text.amount}
          inputMode="decimal"
          unit={unitNames[unit]}
        />
        <FormOptionField
          control={control}
          name="unit"
          label={text.unit}
          options={MEDICINE_AMOUNT_UNITS.map((value) => ({ value, label: unitNames[value] }))}
        />
      </SurfaceCard>
      <FrequencyFields control={control} />
      <SurfaceCard>
        <FormDateField
          control={control}
          name="startDate"
          label={isChange ? text.changeDate : text.startDate}
          hint={isChange ? text.changeDateHint : undefined}
          today={today}
        />
        <SwitchRow
          title={text.hasEndDate}
          value={endDate.value !== null}
          onChange={(hasEndDate) =>
            endDate.onChange(hasEndDate ? [startDate, today].sort().at(-1) : null)
          }
        />
        {endDate.value !== null && (
          <FormDateField control={control} name="endDate" label={text.endDate} today={today} />
        )}
      </SurfaceCard>
    </ScreenLayout>
  );
}
