export { ReviewsScreen as default } from '@/features/medication';
