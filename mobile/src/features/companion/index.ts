export { CompanionRow } from './CompanionRow';
export { CompanionSettingsScreen } from './CompanionSettingsScreen';
export { companionTask, receiveWatchEntries, renewCompanions } from './companionTask';
