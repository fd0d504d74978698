export { CompanionRow } from './CompanionRow';
export { CompanionSettingsScreen } from './CompanionSettingsScreen';
export { companionTask } from './companionTask';
