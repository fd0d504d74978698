import { formatCount } from './common';

export const authText = {
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  createAccount: 'Create account',
  signIn: 'Sign in',
  providersUnsupported: 'Signing in with Apple or Google needs iOS 17.4 or later.',
  formatProviderFailure: (providerName: string): string =>
    `We couldn’t finish signing in with ${providerName}. Please try again in a few minutes.`,
  formatProvidersUnavailable: (providerNames: readonly string[], reason: string | null): string =>
    `Signing in with ${providerNames.join(' or ')} isn’t available just now. ${reason ?? 'We couldn’t reach them.'}`,
  useOtherAccount: 'Use a different account',
  formatProviderLabel: (providerName: string): string => `Continue with ${providerName}`,
  newPassword: 'New password',
  forgotPassword: 'Forgotten your password?',
  passwordChanged: 'Password changed. Other devices are signed out.',
  passwordReset: {
    title: 'Reset your password',
    introduction: 'Choose a new password. We’ll email you a code to check that it’s you.',
    sendCode: 'Email me a code',
  },
  welcome: {
    appName: 'Cairnwell',
    tagline: 'Small steps, steadily stacked.',
    benefits: {
      medication: 'Know when your next dose is due',
      weight: 'See your progress in stones or kilos',
      water: 'Log water, food and mood in seconds',
    },
    note: 'For adults aged 18 and over. Cairnwell records and reminds. It doesn’t give medical advice. By continuing, you agree to our terms.',
    accountDeleted: 'Your account has been deleted, and nothing from it is left on this phone.',
  },
  signUp: {
    title: 'Create your account',
    introduction: 'An account keeps your records safe if you change or lose your phone.',
    termsNote: 'By creating an account, you agree to our terms.',
    emailHint: 'We’ll send a six-digit code to confirm it.',
    formatPasswordHint: (minLength: number): string =>
      `At least ${minLength} characters. Three random words work well.`,
  },
  returning: {
    title: 'Welcome back',
    introduction: 'Sign in to pick up where you left off.',
  },
  expired: {
    title: 'Sign in again',
    introduction:
      'Your entries are safe on this phone. Sign in to the same account and they will sync.',
  },
  switchAccount: {
    title: 'This is a different account',
    message:
      'The records on this phone belong to the account you were using, and you won’t see them in this one.',
    formatUnsyncedMessage: (changeCount: number): string =>
      `${formatCount(changeCount, 'change')} can’t sync until you sign in to that account here.`,
    confirmLabel: 'Switch account',
    cancelLabel: 'Go back',
  },
  recreateAccount: {
    link: 'Still can’t sign in?',
    title: 'Set up your account again',
    introduction:
      'If your password is refused and no reset code arrives, your account may need setting up again. Choose a password and confirm your email.',
  },
  code: {
    title: 'Check your email',
    formatIntroduction: (email: string, minuteCount: number): string =>
      `Enter the six-digit code we sent to ${email}. It works for ${minuteCount} minutes.`,
    label: 'Six-digit code',
    confirm: 'Confirm',
    resend: 'Send a new code',
    formatResendCountdown: (secondCount: number): string => `Send a new code in ${secondCount} s`,
    resent: 'New code sent',
    help: {
      registration:
        'No code? Check your junk folder. If this address already has an account, the email asks you to sign in instead.',
      passwordReset:
        'No code? Check your junk folder. If you signed up with Apple or Google, the email says so instead.',
    },
    startAgain: 'Start again',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records stay in your account, and are removed from this phone until you sign in again.',
    workoutTitle: 'Your workout isn’t saved',
    workoutMessage: 'The workout you’re recording will be lost unless you finish it first.',
    draftTitle: 'You have an unsaved draft',
    draftMessage: 'Signing out erases any drafts, such as an unfinished meal or recipe.',
    unsyncedTitle: 'Some changes haven’t synced',
    formatUnsyncedMessage: (changeCount: number): string =>
      `${formatCount(changeCount, 'change is', 'changes are')} only on this phone, and will be lost if you sign out now.`,
    confirmUnsynced: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};
