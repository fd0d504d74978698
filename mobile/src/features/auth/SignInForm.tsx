import { loginEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSessionManager } from '@/data';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { EmailField, PasswordField, type EmailCredentials } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { StepLayout, type StepLayoutProps } from './StepLayout';
import { useSignIn } from './useSignIn';

interface SignInFormProps extends Omit<StepLayoutProps, 'footer'> {
  defaultEmail?: string | null;
  /** Omitted where no navigator is mounted to open it. */
  resetPath?: '/reset-password' | '/profile/reset-password';
}

/** Starts a session. The layouts react to it, so the form does not navigate. */
export function SignInForm({
  defaultEmail,
  resetPath,
  children,
  ...layoutProps
}: SignInFormProps): ReactElement {
  const sessionManager = useSessionManager();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(loginEndpoint.body),
    defaultValues: { email: defaultEmail ?? '', password: '' },
  });
  const submission = useOnlineSubmit(async (body: EmailCredentials) => {
    await signIn(await sessionManager.publicApi.sendRequest(loginEndpoint, { body }));
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  return (
    <StepLayout
      {...layoutProps}
      footer={<SubmitButton label={authText.signIn} submission={submission} onPress={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={() => void submitForm()}
      />
      {resetPath && (
        <ForgotPasswordButton
          onPress={() =>
            router.navigate({ pathname: resetPath, params: { email: form.getValues('email') } })
          }
        />
      )}
      {children}
    </StepLayout>
  );
}
