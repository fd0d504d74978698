import { forgotPasswordEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession, useSessionManager } from '@/data';
import { navigateBack, showToast } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { CodeEntryForm } from './CodeEntryForm';
import { EmailField, PasswordField, type EmailCredentials } from './CredentialFields';
import {
  clearPendingChallenge,
  setPendingChallenge,
  usePendingChallenge,
} from './pendingChallenge';
import { StepLayout } from './StepLayout';

/** Asks for the new password, then for the emailed code. A signed-in user's email is fixed. */
export function PasswordResetScreen(): ReactElement {
  const text = authText.passwordReset;
  const services = useServices();
  const { publicApi } = useSessionManager();
  const session = useSession();
  const challenge = usePendingChallenge();
  const { email: typedEmail } = useLocalSearchParams<{ email?: string }>();
  const accountEmail = session.status === 'active' ? session.account.email : null;
  const form = useForm({
    resolver: zodResolver(forgotPasswordEndpoint.body),
    defaultValues: { email: accountEmail ?? typedEmail ?? '', password: '' },
  });
  const submission = useOnlineSubmit(async (body: EmailCredentials) => {
    const response = await publicApi.sendRequest(forgotPasswordEndpoint, { body });
    setPendingChallenge(services, { purpose: 'passwordReset', email: body.email }, response);
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  function completeReset(): void {
    showToast({ message: authText.passwordChanged });
    // The signed-out layout leaves by itself once a session starts.
    if (session.status === 'active') navigateBack();
  }

  if (
    challenge?.purpose === 'passwordReset' &&
    challenge.email === (accountEmail ?? challenge.email)
  ) {
    return (
      <CodeEntryForm
        key={challenge.resendAt}
        challenge={challenge}
        onBack={() => clearPendingChallenge(services)}
        onVerified={completeReset}
      />
    );
  }
  return (
    <StepLayout
      title={text.title}
      introduction={text.introduction}
      onBack={navigateBack}
      footer={<SubmitButton label={text.sendCode} submission={submission} onPress={submitForm} />}
    >
      {accountEmail === null && (
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={authText.newPassword}
        isNew
        onSubmitEditing={() => void submitForm()}
      />
    </StepLayout>
  );
}
