export { CheckinScreen } from './checkin/CheckinScreen';
export { WellbeingScreen } from './history/WellbeingScreen';
export { wellbeingTracker } from './wellbeingTracker';
