import type { ReactElement } from 'react';
import { navigateBack } from '@/design';
import { CodeEntryForm } from './CodeEntryForm';
import { usePendingChallenge } from './pendingChallenge';
import { useAutoClose } from './useAutoClose';

export function CodeEntryScreen(): ReactElement | null {
  const challenge = usePendingChallenge();
  useAutoClose(challenge === null);
  // The key resets the digits and the locked state when a new code is sent.
  return (
    challenge && (
      <CodeEntryForm key={challenge.resendAt} challenge={challenge} onBack={navigateBack} />
    )
  );
}
