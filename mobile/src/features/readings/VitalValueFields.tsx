import { GLUCOSE_TIMINGS } from '@cairnwell/core/entities';
import {
  VITAL_UNITS,
  type VitalEntry,
  type VitalFormValues,
  type VitalKind,
} from '@cairnwell/core/vitals';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AdaptiveRow, FieldFrame, FormOptionField, FormTextField, TextField } from '@/design';
import { glucoseTimingNames, readingsText, vitalNames } from '@/i18n/readings';

const text = readingsText.form;

type VitalFormControl = Control<VitalFormValues, unknown, VitalEntry>;

/** The two figures constrain each other, so they share one error below the row. */
function PressureFields({ control }: { control: VitalFormControl }): ReactElement {
  const systolic = useController({ control, name: 'systolic', rules: { deps: ['diastolic'] } });
  const diastolic = useController({ control, name: 'diastolic' });
  return (
    <FieldFrame error={(systolic.fieldState.error ?? diastolic.fieldState.error)?.message}>
      <AdaptiveRow>
        {[systolic, diastolic].map(({ field: { name, onChange, ...inputProps }, fieldState }) => (
          <TextField
            key={name}
            {...inputProps}
            label={text[name]}
            inputMode="numeric"
            unit={VITAL_UNITS.bloodPressure}
            isInvalid={fieldState.invalid}
            onChangeText={onChange}
          />
        ))}
      </AdaptiveRow>
    </FieldFrame>
  );
}

interface VitalValueFieldsProps {
  control: VitalFormControl;
  kind: VitalKind;
}

export function VitalValueFields({ control, kind }: VitalValueFieldsProps): ReactElement {
  if (kind === 'bloodPressure') {
    return (
      <>
        <PressureFields control={control} />
        <FormTextField
          control={control}
          name="pulse"
          label={text.pulse}
          inputMode="numeric"
          unit={text.pulseUnit}
        />
      </>
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name={kind}
        label={vitalNames[kind]}
        inputMode={kind === 'glucose' ? 'decimal' : 'numeric'}
        unit={VITAL_UNITS[kind]}
      />
      {kind === 'glucose' && (
        <FormOptionField
          control={control}
          name="glucoseTiming"
          label={text.timing}
          options={GLUCOSE_TIMINGS.map((value) => ({ value, label: glucoseTimingNames[value] }))}
        />
      )}
    </>
  );
}
