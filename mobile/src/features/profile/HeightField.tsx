import type { WeightUnit } from '@cairnwell/core/entities';
import type { HeightInput } from '@cairnwell/core/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, spaces, TextField } from '@/design';
import { profileText } from '@/i18n/profile';
import type { ProfileDetailsForm } from './useProfileDetailsForm';

const PARTS_BY_UNIT: Record<WeightUnit, readonly (keyof HeightInput)[]> = {
  kg: ['cm'],
  stLb: ['feet', 'inches'],
};

interface HeightFieldProps {
  control: ProfileDetailsForm['control'];
  weightUnit: WeightUnit;
}

export function HeightField({ control, weightUnit }: HeightFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'heightCm' });
  return (
    <FieldFrame label={profileText.height} error={fieldState.error?.message}>
      <View style={styles.row}>
        {PARTS_BY_UNIT[weightUnit].map((part, index) => (
          <View key={part} style={styles.part}>
            <TextField
              {...profileText.heightParts[part]}
              ref={index === 0 ? ref : undefined}
              isLabelHidden
              inputMode={part === 'feet' ? 'numeric' : 'decimal'}
              selectTextOnFocus
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spaces.md },
  part: { flex: 1 },
});
