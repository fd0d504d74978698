import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/data';
import { ScreenStack } from './ScreenStack';

export function SignedOutLayout(): ReactElement {
  if (useSession().status === 'active') return <Redirect href="/" />;
  return <ScreenStack />;
}
