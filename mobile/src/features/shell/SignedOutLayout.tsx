import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/data';
import { ResumeRedirect } from '@/features/auth';
import { ScreenStack } from './ScreenStack';

export function SignedOutLayout(): ReactElement {
  const { status } = useSession();
  if (status === 'active') return <ResumeRedirect />;
  if (status === 'pending') return <Redirect href="/account-setup" />;
  return <ScreenStack />;
}
