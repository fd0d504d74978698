export { EmergencyContacts } from './EmergencyContacts';
export { HelpRow } from './HelpRow';
export { HelpScreen } from './HelpScreen';
export { useOpenContact } from './useOpenContact';
