export { RecipeDetailsScreen } from './details/RecipeDetailsScreen';
export { RecipeEditorScreen } from './editor/RecipeEditorScreen';
export { PrivateRecipeEditorScreen } from './own/PrivateRecipeEditorScreen';
export { PrivateRecipeListScreen } from './own/PrivateRecipeListScreen';
export { PrivateRecipeScreen } from './own/PrivateRecipeScreen';
export { RecipeFeedScreen } from './RecipeFeedScreen';
