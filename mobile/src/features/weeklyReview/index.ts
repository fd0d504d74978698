export { ReviewPrompt } from './ReviewPrompt';
export { WeekListScreen } from './WeekListScreen';
export { WeeklyReviewScreen } from './WeeklyReviewScreen';
