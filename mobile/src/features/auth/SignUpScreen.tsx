import { registerEndpoint } from '@cairnwell/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSessionManager } from '@/data';
import { navigateBack } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { EmailField, PasswordField, type EmailCredentials } from './CredentialFields';
import { clearRegistration, setRegistration, useRegistration } from './registration';
import { StepLayout } from './StepLayout';

export function SignUpScreen(): ReactElement {
  const { publicApi } = useSessionManager();
  const navigation = useNavigation();
  const registration = useRegistration();
  const [registeredPassword, setRegisteredPassword] = useState<string>();
  const form = useForm({
    resolver: zodResolver(registerEndpoint.body),
    defaultValues: { email: '', password: '' },
  });
  const submission = useOnlineSubmit(async (body: EmailCredentials) => {
    // Unchanged details return to the code already sent; the resend gap would refuse another.
    if (body.email !== registration?.email || body.password !== registeredPassword) {
      setRegistration(body.email, await publicApi.sendRequest(registerEndpoint, { body }));
      setRegisteredPassword(body.password);
    }
    if (navigation.isFocused()) router.navigate('/verify-code');
  }, form);
  const submitForm = form.handleSubmit(submission.submitRequest);

  useEffect(() => clearRegistration, []);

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
    </StepLayout>
  );
}
