export { CodeEntryScreen } from './CodeEntryScreen';
export { ResumeRedirect, WelcomeRedirect } from './redirects';
export { SignInAgainScreen } from './SignInAgainScreen';
export { SignInForm } from './SignInForm';
export { SignInScreen } from './SignInScreen';
export { SignOutButton } from './SignOutButton';
export { SignUpScreen } from './SignUpScreen';
export { StepLayout } from './StepLayout';
export { WelcomeScreen } from './WelcomeScreen';
