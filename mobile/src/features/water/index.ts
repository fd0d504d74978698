export { DrinkEntryScreen } from './DrinkEntryScreen';
export { QuickDrinkButton } from './QuickDrinkButton';
export { SimpleWaterCard, WaterCard } from './WaterCard';
export { WaterDayScreen } from './WaterDayScreen';
export { WaterGoalScreen } from './WaterGoalScreen';
