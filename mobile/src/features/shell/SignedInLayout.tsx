import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ActiveSessionContext, useSession } from '@/data';
import { ScreenStack } from './ScreenStack';

export function SignedInLayout(): ReactElement {
  const session = useSession();
  if (session.status !== 'active') return <Redirect href="/welcome" />;
  return (
    <ActiveSessionContext key={session.account.id} value={session}>
      <ScreenStack />
    </ActiveSessionContext>
  );
}
