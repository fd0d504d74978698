export { summarizeWeekSymptoms } from './symptoms';
export { listReviewWeeks, type ReviewWeek } from './weeks';
export { summarizeWeekWeight, type WeekWeight } from './weight';
