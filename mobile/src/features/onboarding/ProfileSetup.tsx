import type { ReactElement } from 'react';
import { selectPullPosition, useActiveSession, useStoreState } from '@/data';
import { ProviderButtons, SignInForm, SignOutButton } from '@/features/auth';
import { authText } from '@/i18n/auth';
import { FirstSyncStatus } from './FirstSyncStatus';
import { NewProfileSteps } from './NewProfileSteps';

/**
 * Shown while the device holds no profile. Only a complete pull proves that the account has none;
 * a profile created sooner would overwrite the stored one.
 */
export function ProfileSetup(): ReactElement {
  const { account, isExpired } = useActiveSession();
  const hasCompletedPull = useStoreState((state) => selectPullPosition(state).hasCompletedPull);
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
  return hasCompletedPull ? <NewProfileSteps /> : <FirstSyncStatus />;
}
