import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { OptionGroup, spaces, TextField, type FormFieldProps } from '@/design';

interface ShortcutTextFieldProps extends ComponentProps<typeof TextField> {
  shortcutsLabel: string;
  shortcuts: readonly { value: string; label: string }[];
}

/** A text field that accepts any value, above chips that fill in the common ones. */
export function ShortcutTextField<Values extends FieldValues, Output>({
  control,
  name,
  shortcutsLabel,
  shortcuts,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values, Output, string> & ShortcutTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function changeText(text: string): void {
    if (text === value) return;
    onChangeText?.(text);
    onChange(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        error={error?.message}
        onChangeText={changeText}
        onBlur={onBlur}
      />
      {shortcuts.length > 0 && (
        <OptionGroup<string>
          label={shortcutsLabel}
          options={shortcuts}
          value={value}
          onChange={changeText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spaces.sm } });
