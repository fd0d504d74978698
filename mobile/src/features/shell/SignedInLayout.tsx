import { DEFAULT_PROFILE } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import {
  ActiveSessionContext,
  selectProfile,
  useDateOfBirth,
  useSession,
  useStoreState,
} from '@/data';
import { DateOfBirthContext } from '@/design';
import { WelcomeRedirect } from '@/features/auth';
import { ProfileSetup } from '@/features/onboarding';
import { ScreenStack } from './ScreenStack';

function ProfileGate(): ReactElement {
  // Selects a boolean, so that saves do not re-render the navigator.
  const hasProfile = useStoreState((state) => selectProfile(state) !== DEFAULT_PROFILE);
  return (
    <DateOfBirthContext value={useDateOfBirth()}>
      {hasProfile ? <ScreenStack /> : <ProfileSetup />}
    </DateOfBirthContext>
  );
}

export function SignedInLayout(): ReactElement {
  const session = useSession();
  // Distinguishes a link opened while signed out from the screen on which a session ended.
  const [wasOpenedSignedOut] = useState(session.status !== 'active');
  if (session.status !== 'active') return <WelcomeRedirect shouldDeferLink={wasOpenedSignedOut} />;
  return (
    <ActiveSessionContext key={session.account.id} value={session}>
      <ProfileGate />
    </ActiveSessionContext>
  );
}
