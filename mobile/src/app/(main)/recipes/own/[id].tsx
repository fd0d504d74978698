export { PrivateRecipeScreen as default } from '@/features/recipes';
