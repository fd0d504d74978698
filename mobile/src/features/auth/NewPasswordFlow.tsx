import { forgotPasswordEndpoint, registerEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession, useSessionManager } from '@/data';
import { navigateBack } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { CodeEntryForm } from './CodeEntryForm';
import { EmailField, PasswordField, type EmailCredentials } from './CredentialFields';
import {
  dismissPendingChallenge,
  restorePendingChallenge,
  setPendingChallenge,
  usePendingChallenge,
  type PendingChallenge,
} from './pendingChallenge';
import { StepLayout } from './StepLayout';

const START_ENDPOINTS = { registration: registerEndpoint, passwordReset: forgotPasswordEndpoint };

interface NewPasswordFlowProps {
  purpose: PendingChallenge['purpose'];
  text: { title: string; introduction: string };
  onVerified?: () => void;
}

/** Asks for the new password, then for the emailed code. A signed-in user's email is fixed. */
export function NewPasswordFlow({ purpose, text, onVerified }: NewPasswordFlowProps): ReactElement {
  const endpoint = START_ENDPOINTS[purpose];
  const services = useServices();
  const { publicApi } = useSessionManager();
  const session = useSession();
  const challenge = usePendingChallenge();
  const { email: typedEmail } = useLocalSearchParams<{ email?: string }>();
  const accountEmail = session.status === 'active' ? session.account.email : null;
  const accountId = session.status === 'active' ? session.account.id : undefined;
  // Signed out, an earlier challenge may be for a mistyped email, so the form comes first.
  const [isEditing, setIsEditing] = useState(accountEmail === null);
  const form = useForm({
    resolver: zodResolver(endpoint.body),
    defaultValues: { email: accountEmail ?? typedEmail ?? '', password: '' },
  });
  const submission = useOnlineSubmit(async (body: EmailCredentials) => {
    const response = await publicApi.sendRequest(endpoint, {
      body: { ...body, challengeId: challenge?.challengeId },
    });
    setPendingChallenge(services, { purpose, email: body.email, accountId }, response);
    setIsEditing(false);
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  // Welcome restores the challenge of a signed-out user.
  useEffect(() => {
    if (!accountId) return;
    restorePendingChallenge(services, accountId).catch((error: unknown) =>
      services.crashReporter.reportError(error),
    );
  }, [services, accountId]);

  function returnToForm(): void {
    dismissPendingChallenge(services);
    setIsEditing(true);
  }

  if (
    !isEditing &&
    challenge?.purpose === purpose &&
    challenge.email === (accountEmail ?? challenge.email)
  ) {
    return (
      <CodeEntryForm
        key={challenge.resendAt}
        challenge={challenge}
        onBack={returnToForm}
        onVerified={onVerified}
      />
    );
  }
  return (
    <StepLayout
      title={text.title}
      introduction={text.introduction}
      onBack={navigateBack}
      footer={
        <SubmitButton
          label={authText.passwordReset.sendCode}
          submission={submission}
          onPress={submitForm}
        />
      }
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
