import { extractTerms, joinWords, splitTokens } from '../catalogue/tokens';
import type { SavedMeal } from '../entities';

/** Returns the meals whose names contain every word of `query`, as typed or as catalogue terms. */
export function searchSavedMeals(savedMeals: readonly SavedMeal[], query: string): SavedMeal[] {
  const queryForms = [splitTokens(query).map(({ word }) => word), extractTerms(query)];
  return savedMeals.filter(({ name }) => {
    const searchText = [joinWords(splitTokens(name)), ...extractTerms(name)].join(' ');
    return queryForms.some((words) => words.every((word) => searchText.includes(word)));
  });
}
