import type { ReactElement } from 'react';
import { CodeEntryForm } from './CodeEntryForm';
import { useRegistration } from './registration';
import { useAutoClose } from './useAutoClose';

export function CodeEntryScreen(): ReactElement | null {
  const registration = useRegistration();
  useAutoClose(registration === null);
  // The key resets the digits and the locked state when a new code is sent.
  return registration && <CodeEntryForm key={registration.resendAt} {...registration} />;
}
