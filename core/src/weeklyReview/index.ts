export { summarizeWeekSymptoms } from './symptoms';
export { findSummaryWeek, isRecordingEntry, listWeeksToDate, type ReviewWeek } from './weeks';
export { listComparedWeeks, summarizeWeekWeight, type WeekWeight } from './weight';
