export { summarizeWeekSymptoms } from './symptoms';
export { findSummaryWeek, listWeeksToDate, type ReviewWeek } from './weeks';
export { listComparedWeeks, summarizeWeekWeight, type WeekWeight } from './weight';
