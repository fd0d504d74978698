import type { LucideIcon } from 'lucide-react-native';
import {
  use,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Typography } from '../components/Typography';
import { isRepeatTouch } from '../taps/doubleTap';
import { createThemedStyles, getFontStyle, useAppTheme } from '../theme';
import { spaces } from '../tokens';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, as a search box does. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Outlines one part of a field whose error is shown by the enclosing `FieldFrame`. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  /** A unit that is written before its number, such as "£". */
  prefix?: string;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid,
  icon: Icon,
  prefix,
  unit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { name, colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<ComponentRef<typeof View>>(null);
  const isFocusAccidental = useRef(false);
  const focusedFieldRef = use(FocusedFieldContext);
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        ref={boxRef}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          (isInvalid ?? Boolean(error)) && fieldStyles.invalidBox,
        ]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        {prefix ? (
          <Typography color="textSecondary" style={styles.unit}>
            {prefix}
          </Typography>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit ?? prefix}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          keyboardAppearance={name === 'dark' ? 'dark' : 'light'}
          {...inputProps}
          // A native input takes focus from a touch even when another view is the responder.
          onTouchStart={() => {
            isFocusAccidental.current = Platform.OS !== 'web' && !isFocused && isRepeatTouch();
          }}
          onFocus={(event) => {
            if (isFocusAccidental.current) Keyboard.dismiss();
            isFocusAccidental.current = false;
            setIsFocused(true);
            focusedFieldRef.current = boxRef.current;
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            if (focusedFieldRef.current === boxRef.current) focusedFieldRef.current = null;
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit ? (
          <Typography color="textSecondary" style={styles.unit}>
            {unit}
          </Typography>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((theme) => {
  // A line height misaligns a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle(theme, 'body');
  return {
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: spaces.md,
      fontFamily,
      fontSize,
      color: theme.colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
    unit: { flexShrink: 0 },
  };
});
