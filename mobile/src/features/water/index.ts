export { DrinkEntryScreen } from './DrinkEntryScreen';
export { QuickDrinkButton } from './QuickDrinkButton';
export { waterTracker } from './waterTracker';
export { WaterDayScreen } from './WaterDayScreen';
export { WaterGoalScreen } from './WaterGoalScreen';
