import type { TypedDate } from '@cairnwell/core/accounts';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldFrame, spaces, TextField } from '@/design';
import { onboardingText } from '@/i18n/onboarding';

interface DateOfBirthFieldProps {
  value: TypedDate;
  error?: string;
  onChange: (value: TypedDate) => void;
  onSubmit: () => void;
}

/** Typed, because a picker would need decades of scrolling. Focus moves only on the return key. */
export function DateOfBirthField({
  value,
  error,
  onChange,
  onSubmit,
}: DateOfBirthFieldProps): ReactElement {
  const { label, hint, parts } = onboardingText.ageGate;
  const monthRef = useRef<ComponentRef<typeof TextInput>>(null);
  const yearRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <FieldFrame hint={hint} error={error}>
      <View role="group" aria-label={label} style={styles.row}>
        <View style={styles.shortPart}>
          <TextField
            label={parts.day}
            inputMode="numeric"
            autoComplete="birthdate-day"
            maxLength={2}
            returnKeyType="next"
            submitBehavior="submit"
            value={value.day}
            onChangeText={(day) => onChange({ ...value, day })}
            onSubmitEditing={() => monthRef.current?.focus()}
          />
        </View>
        <View style={styles.shortPart}>
          <TextField
            ref={monthRef}
            label={parts.month}
            inputMode="numeric"
            autoComplete="birthdate-month"
            maxLength={2}
            returnKeyType="next"
            submitBehavior="submit"
            value={value.month}
            onChangeText={(month) => onChange({ ...value, month })}
            onSubmitEditing={() => yearRef.current?.focus()}
          />
        </View>
        <View style={styles.longPart}>
          <TextField
            ref={yearRef}
            label={parts.year}
            inputMode="numeric"
            autoComplete="birthdate-year"
            maxLength={4}
            returnKeyType="done"
            value={value.year}
            onChangeText={(year) => onChange({ ...value, year })}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spaces.md },
  shortPart: { flex: 3 },
  longPart: { flex: 4 },
});
