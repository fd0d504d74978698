export { ExerciseHistoryScreen as default } from '@/features/movement';
