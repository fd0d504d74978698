import { MEASUREMENT_KINDS, type MeasurementKind } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { ChipScroller } from '@/features/common';
import { measurementNames, weightText } from '@/i18n/weight';

/** The kinds that people measure by hand come first. */
const ORDERED_KINDS = [
  ...new Set<MeasurementKind>([
    'weight',
    'waist',
    'hips',
    'chest',
    'arm',
    'thigh',
    'bmi',
    ...MEASUREMENT_KINDS,
  ]),
];

interface KindSwitcherProps {
  value: MeasurementKind;
  onChange: (kind: MeasurementKind) => void;
}

export function KindSwitcher({ value, onChange }: KindSwitcherProps): ReactElement {
  return (
    <ChipScroller
      label={weightText.kind}
      values={ORDERED_KINDS}
      names={measurementNames}
      selectedValue={value}
      onChange={onChange}
    />
  );
}
