import type { MeasurementKind } from '@cairnwell/core/entities';
import {
  createMeasurementInput,
  formatMeasurement,
  getDisplayUnit,
  parseMeasurementInput,
} from '@cairnwell/core/measurements';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '@/data';
import { FormTextField, SurfaceCard, Typography } from '@/design';
import { RulerSlider } from '@/design/ruler';
import { FormWeightField } from '@/features/common';
import { measurementNames, weightText } from '@/i18n/weight';
import { MeasurementReadout } from './MeasurementReadout';
import { createRulerScale, RULER_START_VALUES } from './rulerScale';
import type { MeasurementForm } from './useMeasurementForm';

interface MeasurementValueFieldsProps {
  form: MeasurementForm;
  kind: MeasurementKind;
  caption: string;
  /** Further fields, which share the typed field's card. */
  children: ReactNode;
}

/** The readout, ruler and typed field. The typed text is the form's value; the ruler rewrites it. */
export function MeasurementValueFields({
  form: { control, setValue },
  kind,
  caption,
  children,
}: MeasurementValueFieldsProps): ReactElement {
  const { weightUnit } = useProfile();
  const [weight, amount] = useWatch({ control, name: ['weight', 'amount'] });
  const value = parseMeasurementInput(kind, { weight, amount }, weightUnit);
  // The ruler stays at the last valid value while the typed text is incomplete.
  const [rulerValue, setRulerValue] = useState(value ?? RULER_START_VALUES[kind]);
  if (value !== null && value !== rulerValue) setRulerValue(value);
  const unit = getDisplayUnit(kind, weightUnit);
  const valueText =
    value === null ? weightText.entry.blankReadout : formatMeasurement(kind, value, weightUnit);
  const label = measurementNames[kind];

  function handleRulerChange(nextAmount: number): void {
    const name = kind === 'weight' ? 'weight' : 'amount';
    const input = createMeasurementInput(kind, unit.convertToStoredValue(nextAmount), weightUnit);
    setValue(name, input[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SurfaceCard>
        <RulerSlider
          label={weightText.entry.formatRuler(kind)}
          scale={createRulerScale(kind, weightUnit)}
          value={unit.convertToAmount(rulerValue)}
          valueText={valueText}
          onChange={handleRulerChange}
        >
          <MeasurementReadout text={valueText} />
        </RulerSlider>
        <Typography variant="caption" isCentered>
          {caption}
        </Typography>
      </SurfaceCard>
      <SurfaceCard>
        {kind === 'weight' ? (
          <FormWeightField control={control} name="weight" label={label} unit={weightUnit} />
        ) : (
          <FormTextField
            control={control}
            name="amount"
            label={label}
            unit={unit.symbol}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
        {children}
      </SurfaceCard>
    </>
  );
}
