export { WeekListScreen as default } from '@/features/weeklyReview';
