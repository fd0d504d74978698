export { AccountSetupScreen } from './AccountSetupScreen';
export { ProfileSetup } from './ProfileSetup';
