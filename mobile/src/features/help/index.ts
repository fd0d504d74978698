export { EmergencyContacts } from './EmergencyContacts';
export { HelplineRow } from './HelplineRow';
export { HelpRow } from './HelpRow';
export { HelpScreen } from './HelpScreen';
export { useOpenContact } from './useOpenContact';
