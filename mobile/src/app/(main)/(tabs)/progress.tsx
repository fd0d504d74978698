export { ProgressOverviewScreen as default } from '@/features/progress';
