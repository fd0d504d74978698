import * as z from 'zod';
import { createTextSchema, customFoodSchema, MAX_NAME_LENGTH, type CustomFood } from '../entities';
import { allowBlank, createOptionalTextSchema } from '../forms';
import { roundTo } from '../numbers';
import { convertKjToKcal, DEFAULT_SERVING_GRAMS } from '../products';
import { formatKcal } from '../units';
import { createAmountSchema } from './forms';

/** 900 kcal. */
const MAX_KJ_PER_100G = 3765;
/** A label's kJ and kcal come from separate factors, so they differ by a few per cent. */
const KJ_TOLERANCE = { fraction: 0.05, kcal: 2 };

export const FOOD_KINDS = ['food', 'drink', 'alcohol'] as const;
type FoodKind = (typeof FOOD_KINDS)[number];

type CustomFoodFields = Omit<CustomFood, 'id' | 'updatedAt' | 'barcode'>;
type TextField = Exclude<
  keyof CustomFoodFields,
  'origin' | 'isDrink' | 'isAlcoholic' | 'hasServing'
>;
export type CustomFoodFormValues = Record<TextField | 'kjPer100g', string> & { kind: FoodKind };

export function getFoodKind({ isDrink, isAlcoholic }: Partial<CustomFood>): FoodKind {
  if (!isDrink) return 'food';
  return isAlcoholic ? 'alcohol' : 'drink';
}

/** Energy may be given in kcal, in kJ or in both. */
export function createCustomFoodFormSchema(): z.ZodType<CustomFoodFields, CustomFoodFormValues> {
  const { shape } = customFoodSchema;
  const nutrientSchema = allowBlank(createAmountSchema(shape.proteinPer100g.unwrap(), 'g'));
  const portionSchema = allowBlank(createAmountSchema(shape.servingGrams, 'g or ml'));
  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
      brand: createOptionalTextSchema(MAX_NAME_LENGTH),
      kind: z.enum(FOOD_KINDS),
      servingGrams: portionSchema,
      packGrams: portionSchema,
      kcalPer100g: allowBlank(createAmountSchema(shape.kcalPer100g, 'kcal')),
      kjPer100g: allowBlank(createAmountSchema(z.number().min(0).max(MAX_KJ_PER_100G), 'kJ')),
      proteinPer100g: nutrientSchema,
      fibrePer100g: nutrientSchema,
      carbohydratePer100g: nutrientSchema,
      fatPer100g: nutrientSchema,
    })
    .transform(({ kind, kjPer100g, servingGrams, ...fields }, context): CustomFoodFields => {
      const convertedKcal = kjPer100g && roundTo(convertKjToKcal(kjPer100g), 1);
      const kcal = fields.kcalPer100g ?? convertedKcal;
      if (kcal === null) {
        context.addIssue({
          code: 'custom',
          path: ['kcalPer100g'],
          message: 'Enter the calories or the kilojoules.',
        });
        return z.NEVER;
      }
      if (
        convertedKcal !== null &&
        Math.abs(convertedKcal - kcal) > KJ_TOLERANCE.kcal + kcal * KJ_TOLERANCE.fraction
      ) {
        const message = `That is ${formatKcal(convertedKcal)}. Correct or clear one of the two.`;
        context.addIssue({ code: 'custom', path: ['kjPer100g'], message });
      }
      return {
        ...fields,
        origin: 'user',
        isDrink: kind !== 'food',
        isAlcoholic: kind === 'alcohol',
        hasServing: servingGrams !== null,
        servingGrams: servingGrams ?? DEFAULT_SERVING_GRAMS,
        kcalPer100g: kcal,
      };
    });
}
