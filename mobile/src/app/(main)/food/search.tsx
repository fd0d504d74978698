export { FoodSearchScreen as default } from '@/features/food';
