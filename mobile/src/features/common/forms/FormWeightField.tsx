import type { WeightUnit } from '@cairnwell/core/entities';
import { isStonesTextComplete, type WeightInput } from '@cairnwell/core/units';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, spaces, TextField, type FormFieldProps } from '@/design';
import { weightFieldText } from '@/i18n/weightField';

interface WeightFieldOptions {
  label: string;
  unit: WeightUnit;
  hint?: string;
}

/**
 * A weight in kg, or in stones and pounds. Initialise it with `createWeightInput`, and validate it
 * with `createWeightInputSchema` or `createOptionalWeightInputSchema`.
 */
export function FormWeightField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  hint,
}: FormFieldProps<Values, Output, WeightInput> & WeightFieldOptions): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const input: WeightInput = value;
  const error = fieldState.error?.message;
  const poundsRef = useRef<ComponentRef<typeof TextInput>>(null);

  function changeStones(stones: string): void {
    onChange({ ...input, stones });
    if (isStonesTextComplete(stones)) poundsRef.current?.focus();
  }

  function getInputProps(part: keyof WeightInput): TextInputProps {
    return {
      value: input[part],
      onChangeText: (text) => onChange({ ...input, [part]: text }),
      onBlur,
      inputMode: part === 'stones' ? 'numeric' : 'decimal',
      selectTextOnFocus: true,
    };
  }

  if (unit === 'kg') {
    return (
      <TextField
        {...getInputProps('kg')}
        ref={ref}
        label={label}
        unit="kg"
        hint={hint}
        error={error}
      />
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.part}>
          <TextField
            {...getInputProps('stones')}
            ref={ref}
            onChangeText={changeStones}
            label={weightFieldText.formatStonesLabel(label)}
            isLabelHidden
            isInvalid={Boolean(error)}
            unit="st"
          />
        </View>
        <View style={styles.part}>
          <TextField
            {...getInputProps('pounds')}
            ref={poundsRef}
            label={weightFieldText.formatPoundsLabel(label)}
            isLabelHidden
            isInvalid={Boolean(error)}
            unit="lb"
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spaces.md },
  part: { flex: 1 },
});
