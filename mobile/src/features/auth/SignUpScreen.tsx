import { registerEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSessionManager } from '@/data';
import { navigateBack } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { LegalLinks } from '@/features/legal';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { EmailField, PasswordField, type EmailCredentials } from './CredentialFields';
import {
  dismissPendingChallenge,
  setPendingChallenge,
  usePendingChallenge,
} from './pendingChallenge';
import { StepLayout } from './StepLayout';

export function SignUpScreen(): ReactElement {
  const { publicApi } = useSessionManager();
  const navigation = useNavigation();
  const services = useServices();
  const challenge = usePendingChallenge();
  const [registeredPassword, setRegisteredPassword] = useState<string>();
  const form = useForm({
    resolver: zodResolver(registerEndpoint.body),
    defaultValues: { email: '', password: '' },
  });
  const submission = useOnlineSubmit(async (body: EmailCredentials) => {
    // Unchanged details return to the code already sent.
    if (body.email !== challenge?.email || body.password !== registeredPassword) {
      const response = await publicApi.sendRequest(registerEndpoint, {
        body: { ...body, challengeId: challenge?.challengeId },
      });
      setPendingChallenge(services, { purpose: 'registration', email: body.email }, response);
      setRegisteredPassword(body.password);
    }
    if (navigation.isFocused()) router.navigate('/verify-code');
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  useEffect(() => () => dismissPendingChallenge(services), [services]);

  return (
    <StepLayout
      title={authText.signUp.title}
      introduction={authText.signUp.introduction}
      onBack={navigateBack}
      footer={
        <SubmitButton label={authText.createAccount} submission={submission} onPress={submitForm} />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        hint={authText.signUp.emailHint}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        onSubmitEditing={() => void submitForm()}
      />
      <LegalLinks note={authText.signUp.termsNote} />
    </StepLayout>
  );
}
