import {
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  resetPasswordEndpoint,
  verifyCodeEndpoint,
} from '@cairnwell/core/accounts';
import { useRef, useState, type ReactElement } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';
import { hasErrorCode, useSessionManager } from '@/data';
import { ActionButton, dismissToast, Typography } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services';
import { CodeField } from './CodeField';
import {
  clearPendingChallenge,
  setPendingChallenge,
  type PendingChallenge,
} from './pendingChallenge';
import { ResendCodeButton } from './ResendCodeButton';
import { StepLayout } from './StepLayout';
import { useSignIn } from './useSignIn';

const CODE_ENDPOINTS = { registration: verifyCodeEndpoint, passwordReset: resetPasswordEndpoint };

interface CodeEntryFormProps {
  challenge: PendingChallenge;
  onBack: () => void;
  /** Called after the new session has started. */
  onVerified?: () => void;
}

/** Returns what the user must do after the server refused the code; null for any other `error`. */
function getRecoveryAction(error: unknown): 'retype' | 'resend' | 'restart' | null {
  if (hasErrorCode(error, 'code_incorrect')) return 'retype';
  if (hasErrorCode(error, 'code_locked') || hasErrorCode(error, 'code_expired')) return 'resend';
  const isEnded =
    hasErrorCode(error, 'challenge_not_found') || hasErrorCode(error, 'password_unchanged');
  return isEnded ? 'restart' : null;
}

export function CodeEntryForm({ challenge, onBack, onVerified }: CodeEntryFormProps): ReactElement {
  const { purpose, email, challengeId, resendAt } = challenge;
  const services = useServices();
  const sessionManager = useSessionManager();
  const signIn = useSignIn();
  const inputRef = useRef<OtpInputRef>(null);
  const [typedCode, setTypedCode] = useState('');
  const submission = useOnlineSubmit(async (code: string) => {
    const credentials = await sessionManager.publicApi
      .sendRequest(CODE_ENDPOINTS[purpose], { body: { challengeId, code } })
      .catch((error: unknown) => {
        if (getRecoveryAction(error)) inputRef.current?.setValue('');
        throw error;
      });
    dismissToast();
    if (await signIn(credentials)) onVerified?.();
    else clearPendingChallenge(services);
  });
  const recoveryAction = getRecoveryAction(submission.error);
  const isCodeUsable = recoveryAction === null || recoveryAction === 'retype';

  const footer =
    recoveryAction === 'restart' ? (
      <ActionButton
        label={authText.code.startAgain}
        onPress={() => clearPendingChallenge(services)}
      />
    ) : (
      <>
        {isCodeUsable && typedCode.length === CODE_LENGTH && (
          <SubmitButton
            label={authText.code.confirm}
            submission={submission}
            onPress={() => submission.submitRequest(typedCode)}
          />
        )}
        <ResendCodeButton
          challengeId={challengeId}
          resendAt={resendAt}
          variant={isCodeUsable ? 'tonal' : 'filled'}
          onResent={(response) => setPendingChallenge(services, challenge, response)}
        />
      </>
    );

  return (
    <StepLayout
      title={authText.code.title}
      introduction={authText.code.formatIntroduction(email, CODE_LIFETIME_SECONDS / 60)}
      onBack={onBack}
      footer={footer}
    >
      <CodeField
        ref={inputRef}
        error={recoveryAction ? submission.errorMessage : undefined}
        isDisabled={!isCodeUsable}
        onChange={setTypedCode}
        onFilled={(code) => void submission.submitRequest(code)}
      />
      <Typography variant="caption">{authText.code.help[purpose]}</Typography>
    </StepLayout>
  );
}
