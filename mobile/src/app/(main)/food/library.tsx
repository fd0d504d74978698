export { FoodLibraryScreen as default } from '@/features/food';
