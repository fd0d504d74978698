import { isStoredFood, toCustomFood, type PackagedFood } from '@cairnwell/core/products';
import { createRecord, type RecordChange } from '@/data';

/** Stores a product in the account under `newId`, so that it works offline on every phone. */
export function listCopyChanges(food: PackagedFood, newId: string): RecordChange[] {
  return isStoredFood(food) ? [] : [createRecord('customFood', toCustomFood(food, newId), newId)];
}
