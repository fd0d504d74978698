export { WorkoutEntryScreen as default } from '@/features/movement';
