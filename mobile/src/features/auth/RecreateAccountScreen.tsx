import type { ReactElement } from 'react';
import { authText } from '@/i18n/auth';
import { NewPasswordFlow } from './NewPasswordFlow';

/** Registers an expired session's email again without signing out, which would erase its entries. */
export function RecreateAccountScreen(): ReactElement {
  return <NewPasswordFlow purpose="registration" text={authText.recreateAccount} />;
}
