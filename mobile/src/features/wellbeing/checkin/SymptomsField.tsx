import { listBuiltInSymptoms, toggleSymptom } from '@cairnwell/core/wellbeing';
import { union } from 'es-toolkit/array/union';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile } from '@/data';
import { Chip, FieldFrame, useAppTheme, WrapRow } from '@/design';
import { symptomNames, wellbeingText } from '@/i18n/wellbeing';
import type { CheckinFormControl } from './useCheckinForm';

/** Window width, at the default text size, from which two ticked chips fit in a row. */
const MIN_GRID_WIDTH = 384;

export function SymptomsField({ control }: { control: CheckinFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'symptoms' }).field;
  const { enabledFeatures } = useProfile();
  // A stored symptom keeps its chip, also after it is cleared.
  const [symptoms] = useState(() => union(listBuiltInSymptoms(enabledFeatures), value));
  const { width, fontScale } = useWindowDimensions();
  const isGrid = width / (useAppTheme().textScale * fontScale) >= MIN_GRID_WIDTH;
  return (
    <FieldFrame label={wellbeingText.symptoms}>
      <WrapRow role="group" aria-label={wellbeingText.symptoms}>
        {symptoms.map((symptom) => (
          <View key={symptom} style={[styles.cell, isGrid && styles.gridCell]}>
            <Chip
              role="checkbox"
              label={symptomNames[symptom]}
              isSelected={value.includes(symptom)}
              onPress={() => onChange(toggleSymptom(value, symptom))}
            />
          </View>
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { maxWidth: '100%' },
  // Equal cells keep the other chips in position when one gains its tick.
  gridCell: { width: '40%', flexGrow: 1 },
});
