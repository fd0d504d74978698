import * as z from 'zod';
import { buildMealItem, findFoodById } from '../catalogue';
import {
  createTextSchema,
  DRINK_ML_RANGE,
  MAX_NAME_LENGTH,
  type DrinkPreset,
  type VolumeUnit,
} from '../entities';
import { createAmountSchema } from '../food';
import { allowBlank } from '../forms';
import { formatNumber } from '../numbers';
import { createVolumeSchema } from './forms';

export const BUILT_IN_DRINKS = ['tea', 'coffee', 'squash'] as const;
export type BuiltInDrink = (typeof BUILT_IN_DRINKS)[number];

const BUILT_IN_FOOD_IDS: Record<BuiltInDrink, string> = {
  tea: 'tea-with-milk',
  coffee: 'coffee-with-milk',
  squash: 'squash-diluted',
};
const MAX_DRINK_KCAL = 2000;
const MAX_DRINK_NUTRIENT_GRAMS = 200;

export type DrinkPresetFields = Pick<DrinkPreset, 'name' | 'ml' | 'item'>;

export function buildBuiltInPreset(drink: BuiltInDrink, name: string): DrinkPresetFields {
  const food = findFoodById(BUILT_IN_FOOD_IDS[drink]);
  const item = food && buildMealItem(food, food.defaultSelection);
  if (!item?.fluidMl) throw new RangeError(`drink=${drink} has no fluid in the catalogue`);
  return { name, ml: item.fluidMl, item };
}

/** `amount` is typed in `unit`, and the figures are for the whole drink. Without figures it is water. */
export function createDrinkPresetFormSchema(
  presetId: string,
  unit: VolumeUnit,
  storedMl?: number,
): z.ZodType<
  DrinkPresetFields,
  Record<'name' | 'amount' | 'kcal' | 'proteinG' | 'fibreG', string>
> {
  const gramsSchema = allowBlank(
    createAmountSchema(z.number().min(0).max(MAX_DRINK_NUTRIENT_GRAMS), 'g'),
  );
  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
      amount: createVolumeSchema(DRINK_ML_RANGE, unit, storedMl),
      kcal: allowBlank(createAmountSchema(z.number().min(0).max(MAX_DRINK_KCAL), 'kcal')),
      proteinG: gramsSchema,
      fibreG: gramsSchema,
    })
    .refine(({ kcal, proteinG, fibreG }) => kcal !== null || (proteinG ?? fibreG) === null, {
      path: ['kcal'],
      message: 'Enter its calories too.',
    })
    .transform(({ name, amount: ml, kcal, ...nutrients }) => {
      if (kcal === null) return { name, ml, item: null };
      const item = {
        foodRef: `drink:${presetId}`,
        name,
        grams: ml,
        portionLabel: `${formatNumber(ml)} ml`,
        kcal,
        ...nutrients,
        carbohydrateG: null,
        fatG: null,
        isEstimate: false,
        fluidMl: ml,
      };
      return { name, ml, item };
    });
}
