import type { SavedMeal } from '@cairnwell/core/entities';
import { rebuildItems } from '@cairnwell/core/food';
import { useFoodLibrary } from '../useFoodLibrary';
import { useRecordsByName } from './useRecordsByName';

/** Returns the saved meals by name, with the current figures of their foods. */
export function useSavedMeals(): SavedMeal[] {
  const library = useFoodLibrary();
  return useRecordsByName('savedMeal').map((savedMeal) => ({
    ...savedMeal,
    items: rebuildItems(savedMeal.items, library),
  }));
}
