import type { ReactElement } from 'react';
import { useActiveSession, useIsHistoryComplete } from '@/data';
import { ProviderButtons, SignInForm, SignOutButton } from '@/features/auth';
import { authText } from '@/i18n/auth';
import { FirstSyncStatus } from './FirstSyncStatus';
import { NewProfileSteps } from './setup/NewProfileSteps';

/**
 * Shown while the device holds no profile. Only a complete pull proves that the account has none;
 * a profile created sooner would overwrite the stored one.
 */
export function ProfileSetup(): ReactElement {
  const { account, isExpired } = useActiveSession();
  const isHistoryComplete = useIsHistoryComplete();
  if (isExpired)
    return (
      <SignInForm
        {...authText.returning}
        defaultEmail={account.email}
        headerTrailing={<SignOutButton />}
      >
        <ProviderButtons />
      </SignInForm>
    );
  return isHistoryComplete ? <NewProfileSteps /> : <FirstSyncStatus />;
}
