export { ExerciseListScreen as default } from '@/features/movement';
