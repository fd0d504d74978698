export { ProfileOverviewScreen as default } from '@/features/profile';
