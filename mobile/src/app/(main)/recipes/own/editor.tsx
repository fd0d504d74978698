export { PrivateRecipeEditorScreen as default } from '@/features/recipes';
