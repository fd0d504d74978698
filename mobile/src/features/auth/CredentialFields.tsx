import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { MIN_PASSWORD_LENGTH } from '@cairnwell/core/accounts';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, IconButton, type FormFieldProps, type TextField } from '@/design';
import { authText } from '@/i18n/auth';

export interface EmailCredentials {
  email: string;
  password: string;
}

type CredentialFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output,
  string
> &
  Partial<
    Pick<ComponentProps<typeof TextField>, 'label' | 'hint' | 'returnKeyType' | 'onSubmitEditing'>
  >;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      label={authText.email}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` content type only.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={authText.password}
      hint={isNew ? authText.signUp.formatPasswordHint(MIN_PASSWORD_LENGTH) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          label={isVisible ? authText.hidePassword : authText.showPassword}
          icon={isVisible ? EyeOff : Eye}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
