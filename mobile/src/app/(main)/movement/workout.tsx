export { WorkoutDetailsScreen as default } from '@/features/movement';
