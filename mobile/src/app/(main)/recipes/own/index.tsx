export { PrivateRecipeListScreen as default } from '@/features/recipes';
