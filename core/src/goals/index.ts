export { findGoalOnDate, listGoalChanges } from './goalHistory';
