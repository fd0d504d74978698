export * from './contracts';
export * from './nutrition';
export * from './recipeInput';
