import type { ReactElement } from 'react';
import { navigateBack } from '@/design';
import { authText } from '@/i18n/auth';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  return <SignInForm {...authText.returning} resetPath="/reset-password" onBack={navigateBack} />;
}
