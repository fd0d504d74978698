import {
  CODE_LIFETIME_SECONDS,
  SIGN_IN_METHOD_NAMES,
  type SignInMethod,
} from '@cairnwell/core/accounts';
import type { MailContent } from '../../mail/mailer';
import type { ChallengePurpose } from './challengeQueries';

const CLOSING_TEXT = 'If you didn’t ask for this, you can ignore this email.';

const ACTION_TEXTS: Record<ChallengePurpose, string> = {
  registration: 'confirm your email address',
  passwordReset: 'choose a new password',
  accountDeletion: 'permanently delete your account',
};

function composeMail(subject: string, ...paragraphs: readonly string[]): MailContent {
  return { subject, text: [...paragraphs, CLOSING_TEXT].join('\n\n') };
}

export function composeCodeMail(purpose: ChallengePurpose, code: string): MailContent {
  return composeMail(
    'Your Cairnwell code',
    `Your code is ${code}`,
    `Enter it to ${ACTION_TEXTS[purpose]}. It works for ${CODE_LIFETIME_SECONDS / 60} minutes. Don’t share it with anyone.`,
  );
}

/** Sent instead of a code, so that only the mailbox's owner learns whether it has an account. */
export function composeAccountStatusMail(method: SignInMethod | undefined): MailContent {
  return method
    ? composeMail(
        'You already have a Cairnwell account',
        `This email address already has an account, so you don’t need a code. Open Cairnwell and sign in with ${SIGN_IN_METHOD_NAMES[method]}.`,
      )
    : composeMail(
        'We couldn’t find your Cairnwell account',
        'There is no account for this email address. You may have signed up with another one.',
      );
}
