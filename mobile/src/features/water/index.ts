export { DrinkEntryScreen } from './DrinkEntryScreen';
export { waterTracker } from './waterTracker';
export { WaterDayScreen } from './WaterDayScreen';
export { WaterGoalScreen } from './WaterGoalScreen';
