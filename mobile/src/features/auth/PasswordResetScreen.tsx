import type { ReactElement } from 'react';
import { useSession } from '@/data';
import { navigateBack, showToast } from '@/design';
import { authText } from '@/i18n/auth';
import { NewPasswordFlow } from './NewPasswordFlow';

export function PasswordResetScreen(): ReactElement {
  const session = useSession();

  function completeReset(): void {
    showToast({ message: authText.passwordChanged });
    // The signed-out layout leaves by itself once a session starts.
    if (session.status === 'active') navigateBack();
  }

  return (
    <NewPasswordFlow
      purpose="passwordReset"
      text={authText.passwordReset}
      onVerified={completeReset}
    />
  );
}
