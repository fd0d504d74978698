export { StepHistoryScreen as default } from '@/features/movement';
