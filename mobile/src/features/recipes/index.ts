export { RecipeDetailsScreen } from './details/RecipeDetailsScreen';
export { RecipeEditorScreen } from './editor/RecipeEditorScreen';
export { RecipeFeedScreen } from './RecipeFeedScreen';
export { RecipesRow } from './RecipesRow';
