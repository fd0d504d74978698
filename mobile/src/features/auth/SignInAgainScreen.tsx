import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useActiveSession } from '@/data';
import { ActionButton, navigateBack } from '@/design';
import { authText } from '@/i18n/auth';
import { ProviderButtons } from './ProviderButtons';
import { SignInForm } from './SignInForm';
import { useAutoClose } from './useAutoClose';

/** Replaces an expired token without clearing the store, and closes once the session is valid. */
export function SignInAgainScreen(): ReactElement {
  const { account, isExpired } = useActiveSession();
  useAutoClose(!isExpired);
  return (
    <SignInForm
      {...authText.expired}
      defaultEmail={account.email}
      resetPath="/profile/reset-password"
      onBack={navigateBack}
    >
      <ProviderButtons />
      {account.email !== null && (
        <ActionButton
          label={authText.recreateAccount.link}
          variant="plain"
          onPress={() => router.navigate('/recreate-account')}
        />
      )}
    </SignInForm>
  );
}
