import type { CustomFood, EntityFields } from '../entities';
import { createMetricSelection } from './portions';
import type { Food, Portion } from './types';

/** A pack within both limits, such as a sandwich or a ready meal, is offered whole. */
const SINGLE_SERVING_PACK = { minGrams: 1, maxGrams: 500, maxKcal: 700 };

type LabelFields = Pick<CustomFood, 'hasServing' | 'servingGrams' | 'packGrams' | 'kcalPer100g'>;

function isSingleServingPack({ packGrams, kcalPer100g }: LabelFields): boolean {
  const { minGrams, maxGrams, maxKcal } = SINGLE_SERVING_PACK;
  return (
    packGrams !== null &&
    packGrams >= minGrams &&
    packGrams <= maxGrams &&
    (packGrams * kcalPer100g) / 100 <= maxKcal
  );
}

function listLabelPortions({ hasServing, servingGrams, packGrams }: LabelFields): Portion[] {
  const portions: Portion[] = [];
  if (hasServing && servingGrams !== packGrams)
    portions.push({ label: 'serving', pluralLabel: 'servings', grams: servingGrams });
  if (packGrams) portions.push({ label: 'pack', pluralLabel: 'packs', grams: packGrams });
  return portions;
}

/** Presents a food with a pack label, the user's own or a product's, like a catalogue food. */
export function toFood(fields: EntityFields<'customFood'> & { id: string }): Food {
  const customFood = { hasServing: true, packGrams: null, isDrink: false, ...fields };
  const { name, brand } = customFood;
  const portions = listLabelPortions(customFood);
  const portion = (customFood.hasServing || isSingleServingPack(customFood)) && portions[0];
  return {
    id: customFood.id,
    name,
    group: 'custom',
    aliases: brand ? [`${brand} ${name}`] : [],
    portions,
    defaultSelection: portion
      ? { portion, count: 1 }
      : createMetricSelection(customFood, customFood.servingGrams),
    commonness: 5,
    kcalPer100g: customFood.kcalPer100g,
    proteinPer100g: customFood.proteinPer100g,
    fibrePer100g: customFood.fibrePer100g,
    carbohydratePer100g: customFood.carbohydratePer100g,
    fatPer100g: customFood.fatPer100g,
    isEstimate: false,
    isDrink: customFood.isDrink,
    isFluid: customFood.isDrink && !customFood.isAlcoholic,
  };
}
