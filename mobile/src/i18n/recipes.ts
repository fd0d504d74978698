import type { MealItem } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import type { RecipeSort } from '@cairnwell/core/recipes';
import { formatGrams, formatKcal } from '@cairnwell/core/units';
import { formatCount } from './common';

const DIFFICULTY_NAMES = ['Very easy', 'Easy', 'Medium', 'Hard', 'Very hard'];

export const recipeSortNames: Record<RecipeSort, string> = {
  topRated: 'Top rated',
  newest: 'Newest',
  easiest: 'Easiest',
  mostProtein: 'Most protein',
};

/** `score` is 1 to 5 and may be an average. */
export function formatDifficulty(score: number): string {
  return DIFFICULTY_NAMES[Math.round(score) - 1] ?? '';
}

export const recipesText = {
  title: 'Recipes',
  share: 'Share',
  shareLabel: 'Share a recipe',
  search: 'Search recipes',
  sort: 'Sort by',
  empty: { title: 'No recipes found', message: 'Try another word, or share a recipe of your own.' },
  unrated: 'Not rated yet',
  formatRated: (average: string, count: number): string =>
    `${average} out of 5 stars, ${formatCount(count, 'rating')}`,
  formatNutrition: (kcal: number, proteinG: number | null): string =>
    `${formatKcal(kcal)} · ${proteinG === null ? 'protein unknown' : `${formatGrams(proteinG)} protein`}`,
  details: {
    title: 'Recipe',
    formatBasis: ({ servingGrams, portionLabel }: MealItem): string =>
      `Per ${servingGrams ? 'serving' : portionLabel}`,
    formatCookedWeight: (grams: number): string => `${formatNumber(grams)}\u00A0g cooked`,
    notCounted: 'Not counted in the figures',
    formatBodyWeight: (grams: number): string => `${formatNumber(grams)}\u00A0g`,
    formatAverageDifficulty: (average: string): string => `Difficulty ${average} out of 5`,
    ingredients: 'Ingredients',
    formatServes: (count: number): string => `Serves ${count}`,
    method: 'Method',
    logAsFood: 'Log as food',
    log: 'Add to food log',
    edit: 'Edit recipe',
  },
  own: {
    create: 'New recipe',
    save: 'Save recipe',
    privacy: 'Only you can see this',
    empty: {
      title: 'No recipes of your own yet',
      message:
        'Add what goes in the pot once, then log a serving or any weight by search or by voice. They stay private.',
    },
    missing: { title: 'This recipe isn’t here', message: 'It may have been removed.' },
    share: { title: 'Share a copy', subtitle: 'You can check it before others see it' },
    sharedCopy: { title: 'Your shared copy', subtitle: 'Changes here don’t alter it' },
    shareNotice: 'Everyone on Cairnwell will be able to see this copy. Your own stays private.',
  },
  rating: {
    prompt: 'Made it? Rate it',
    title: 'Your rating',
    ownRecipe: 'This is your recipe, so your rating isn’t counted in its average.',
    stars: 'How good was it?',
    formatStars: (count: number): string => formatCount(count, 'star'),
    difficulty: 'How hard was it to make?',
    difficultyHint: '1 is very easy, 5 is very hard',
    formatDifficultyLabel: (score: number): string =>
      `Difficulty ${score}, ${formatDifficulty(score)}`,
    save: 'Save rating',
    update: 'Update rating',
    saved: 'Rating saved. You can change it at any time.',
  },
  form: {
    title: 'Recipe name',
    servingCount: 'Servings',
    cookedWeight: 'Cooked weight',
    yieldHint:
      'Give servings, a weight or both. To log by the gram, weigh the whole dish once it’s cooked.',
    textIngredients: 'Other ingredients',
    textIngredientsHint:
      'One on each line, such as “a pinch of salt”. These aren’t counted in the figures.',
    addIngredients: 'Add ingredients',
    suggestions: 'Tap a food to set its amount',
    formatDone: (count: number): string =>
      count > 0 ? `Done · ${formatCount(count, 'ingredient')}` : 'Done',
    stepsHint: 'Put each step on its own line.',
    submit: 'Share recipe',
    save: 'Save changes',
    shared: 'Recipe shared',
    saved: 'Recipe saved',
  },
};
