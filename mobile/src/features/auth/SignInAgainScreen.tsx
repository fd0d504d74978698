import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useActiveSession, useSignInMethod } from '@/data';
import { ActionButton, navigateBack } from '@/design';
import { authText } from '@/i18n/auth';
import { ProviderButtons } from './ProviderButtons';
import { SignInForm } from './SignInForm';
import { StepLayout } from './StepLayout';
import { useAutoClose } from './useAutoClose';

/** Replaces an expired token without clearing the store, and closes once the session is valid. */
export function SignInAgainScreen(): ReactElement {
  const { account, isExpired } = useActiveSession();
  const ownMethod = useSignInMethod();
  const [isOfferingAllMethods, setIsOfferingAllMethods] = useState(false);
  const method = isOfferingAllMethods ? undefined : ownMethod;
  useAutoClose(!isExpired);

  const otherMethodsButton = (
    <ActionButton
      label={authText.useOtherAccount}
      variant="plain"
      onPress={() => setIsOfferingAllMethods(true)}
    />
  );
  if (method && method !== 'email') {
    return (
      <StepLayout {...authText.expired} onBack={navigateBack} footer={otherMethodsButton}>
        <ProviderButtons provider={method} />
      </StepLayout>
    );
  }
  return (
    <SignInForm
      {...authText.expired}
      defaultEmail={account.email}
      resetPath="/profile/reset-password"
      onBack={navigateBack}
    >
      {!method && <ProviderButtons />}
      {account.email !== null && (
        <ActionButton
          label={authText.recreateAccount.link}
          variant="plain"
          onPress={() => router.navigate('/recreate-account')}
        />
      )}
      {method && otherMethodsButton}
    </SignInForm>
  );
}
