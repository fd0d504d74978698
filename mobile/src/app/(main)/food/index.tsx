export { FoodDayScreen as default } from '@/features/food';
