import { CODE_LENGTH } from '@cairnwell/core/accounts';
import type { ReactElement, Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { createThemedStyles, FieldFrame, getFontStyle, radii, spaces, useAppTheme } from '@/design';
import { authText } from '@/i18n/auth';

interface CodeFieldProps {
  error?: string;
  isDisabled: boolean;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
  ref?: Ref<OtpInputRef>;
}

export function CodeField({
  error,
  isDisabled,
  onChange,
  onFilled,
  ref,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { name, colors } = useAppTheme();
  return (
    <FieldFrame label={authText.code.label} error={error}>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        hideStick
        disabled={isDisabled}
        focusColor={colors.accent}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{
          'aria-label': authText.code.label,
          accessibilityHint: error,
          keyboardAppearance: name === 'dark' ? 'dark' : 'light',
        }}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: styles.cell,
          focusedPinCodeContainerStyle: isDisabled ? undefined : styles.focusedCell,
          disabledPinCodeContainerStyle: styles.disabledCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { gap: spaces.sm },
  cell: {
    flex: 1,
    height: 64,
    borderRadius: radii.field,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  focusedCell: { boxShadow: `0 0 0 1px ${theme.colors.accent}` },
  disabledCell: { borderColor: theme.colors.border, backgroundColor: theme.colors.track },
  digit: { ...getFontStyle(theme, 'display'), color: theme.colors.text },
}));
