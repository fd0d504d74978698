import { router } from 'expo-router';
import { use, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActiveSessionContext, ConnectionError, hasErrorCode } from '@/data';
import { ActionButton, NoticeBanner } from '@/design';
import { commonText } from '@/i18n/common';
import { onlineText } from '@/i18n/online';
import type { SubmissionState } from './useOnlineSubmit';

interface SubmitButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'isBusy'> {
  submission: SubmissionState;
}

/**
 * Shows the spinner and failure reason of `submission`. It reads "Try again" when no answer came,
 * and opens sign-in when the token was refused.
 */
export function SubmitButton({
  submission,
  label,
  onPress,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { isPending, error, errorMessage } = submission;
  const isExpired = use(ActiveSessionContext)?.isExpired;
  const isUnauthorized = hasErrorCode(error, 'unauthorized');
  const banner = errorMessage ? <NoticeBanner tone="error" message={errorMessage} /> : null;
  if (isUnauthorized && isExpired) {
    return (
      <>
        {banner}
        <ActionButton
          label={onlineText.signInAgain}
          onPress={() => router.navigate('/sign-in-again')}
        />
      </>
    );
  }
  return (
    <>
      {!isUnauthorized && banner}
      <ActionButton
        {...buttonProps}
        label={error instanceof ConnectionError ? commonText.retry : label}
        isBusy={isPending}
        onPress={() => {
          // On a small screen the keyboard and a failure reason together would cover the form.
          Keyboard.dismiss();
          onPress();
        }}
      />
    </>
  );
}
