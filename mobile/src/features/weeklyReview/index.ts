export { FigureRow } from './FigureRow';
export { ReviewPrompt } from './ReviewPrompt';
export {
  createEmptyRow,
  describeChecklistSummary,
  useChecklistSummary,
  useMedicineAndReadingRows,
} from './summaryRows';
export { useWeekNumbers, useWeeksToDate } from './useReviewWeeks';
export { useWeightHeadline } from './useWeightHeadline';
export { WeekListScreen } from './WeekListScreen';
export { WeeklyReviewScreen } from './WeeklyReviewScreen';
