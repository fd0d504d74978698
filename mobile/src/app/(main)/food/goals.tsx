export { FoodGoalsScreen as default } from '@/features/food';
