import { resendCodeEndpoint, type CodeChallenge } from '@cairnwell/core/accounts';
import { SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSessionManager } from '@/data';
import { showToast, spaces, Typography } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { authText } from '@/i18n/auth';

interface ResendCodeButtonProps {
  challengeId: string;
  resendAt: Timestamp;
  variant: 'filled' | 'tonal';
  onResent: (challenge: CodeChallenge) => void;
}

/** Shorter than a second, so that timer drift never skips a displayed value. */
const COUNTDOWN_INTERVAL_MS = 250;

function subscribeToCountdown(listener: () => void): () => void {
  const timer = setInterval(listener, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function ResendCodeButton({
  challengeId,
  resendAt,
  variant,
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const { publicApi } = useSessionManager();
  // Read from the clock, because timers pause while the user is in their mail app.
  const remainingSeconds = useSyncExternalStore(subscribeToCountdown, () =>
    Math.max(0, Math.ceil((resendAt - Date.now()) / SECOND_MS)),
  );
  const submission = useOnlineSubmit(async () => {
    onResent(await publicApi.sendRequest(resendCodeEndpoint, { body: { challengeId } }));
    showToast({ message: authText.code.resent });
  });
  if (remainingSeconds > 0) {
    return (
      <Typography color="textSecondary" isCentered style={styles.countdown}>
        {authText.code.formatResendCountdown(remainingSeconds)}
      </Typography>
    );
  }
  return (
    <SubmitButton
      label={authText.code.resend}
      variant={variant}
      submission={submission}
      onPress={submission.submitRequest}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spaces.md, fontVariant: ['tabular-nums'] },
});
