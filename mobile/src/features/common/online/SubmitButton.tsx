import type { ComponentProps, ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConnectionError } from '@/data';
import { ActionButton, NoticeBanner } from '@/design';
import { commonText } from '@/i18n/common';
import type { SubmissionState } from './useOnlineSubmit';

interface SubmitButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'isBusy'> {
  submission: SubmissionState;
}

/** Shows the spinner and failure reason of `submission`, and reads "Try again" when no answer came. */
export function SubmitButton({
  submission,
  label,
  onPress,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { isPending, error, errorMessage } = submission;
  return (
    <>
      {errorMessage ? <NoticeBanner tone="error" message={errorMessage} /> : null}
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
