import type { EntityFields } from '../entities';
import type { Food } from './types';

/** Presents a food that the user entered from a pack label like a catalogue food. */
export function toFood(customFood: EntityFields<'customFood'> & { id: string }): Food {
  const portion = { label: 'serving', pluralLabel: 'servings', grams: customFood.servingGrams };
  return {
    id: customFood.id,
    name: customFood.name,
    group: 'custom',
    aliases: [],
    portions: [portion],
    defaultSelection: { portion, count: 1 },
    commonness: 5,
    kcalPer100g: customFood.kcalPer100g,
    proteinPer100g: customFood.proteinPer100g,
    fibrePer100g: customFood.fibrePer100g,
    carbohydratePer100g: customFood.carbohydratePer100g,
    fatPer100g: customFood.fatPer100g,
    isEstimate: false,
    isDrink: false,
  };
}
