export { RecipeDetailsScreen as default } from '@/features/recipes';
