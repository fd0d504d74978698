import { SYMPTOMS } from '@cairnwell/core/entities';
import { toggleSymptom } from '@cairnwell/core/wellbeing';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, FieldFrame, WrapRow } from '@/design';
import { symptomNames, wellbeingText } from '@/i18n/wellbeing';
import type { CheckinFormControl } from './useCheckinForm';

export function SymptomsField({ control }: { control: CheckinFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'symptoms' }).field;
  return (
    <FieldFrame label={wellbeingText.symptoms}>
      <WrapRow role="group" aria-label={wellbeingText.symptoms}>
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            role="checkbox"
            label={symptomNames[symptom]}
            isSelected={value.includes(symptom)}
            onPress={() => onChange(toggleSymptom(value, symptom))}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}
