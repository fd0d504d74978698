export { AccountSetupScreen as default } from '@/features/onboarding';
