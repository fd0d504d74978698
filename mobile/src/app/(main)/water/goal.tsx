export { WaterGoalScreen as default } from '@/features/water';
