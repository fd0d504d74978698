import { VITAL_KINDS } from '@cairnwell/core/entities';
import type { VitalKind } from '@cairnwell/core/vitals';
import type { ReactElement } from 'react';
import { OptionGroup } from '@/design';
import { readingsText, vitalNames } from '@/i18n/readings';

interface VitalKindOptionsProps {
  value: VitalKind;
  onChange: (kind: VitalKind) => void;
}

export function VitalKindOptions(props: VitalKindOptionsProps): ReactElement {
  return (
    <OptionGroup
      {...props}
      label={readingsText.kind}
      options={VITAL_KINDS.map((value) => ({ value, label: vitalNames[value] }))}
    />
  );
}
