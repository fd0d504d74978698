import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/data';
import { ResumeRedirect } from '@/features/auth';
import { AgeGateStep } from './AgeGateStep';
import { ConsentStep } from './ConsentStep';
import { UnderAgeNotice } from './UnderAgeNotice';

/** Shows the step that the account's stage requires, so that no link or restart can skip one. */
export function AccountSetupScreen(): ReactElement {
  const session = useSession();
  if (session.status === 'active') return <ResumeRedirect />;
  if (session.status === 'pending')
    return session.account.stage === 'ageGate' ? (
      <AgeGateStep api={session.api} />
    ) : (
      <ConsentStep api={session.api} />
    );
  if (session.status === 'signedOut' && session.reason === 'underAge') return <UnderAgeNotice />;
  return <Redirect href="/welcome" />;
}
