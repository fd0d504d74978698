export { WeeklyReviewScreen as default } from '@/features/weeklyReview';
