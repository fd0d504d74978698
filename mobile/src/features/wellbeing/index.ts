export { CheckinScreen } from './checkin/CheckinScreen';
export { WellbeingScreen } from './history/WellbeingScreen';
export { wellbeingTracker } from './wellbeingTracker';
export { HelpLinks } from './HelpLinks';
export { SymptomEntryScreen } from './symptoms/SymptomEntryScreen';
export { WellbeingOptionsScreen } from './WellbeingOptionsScreen';
