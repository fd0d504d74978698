import * as z from 'zod';
import { isSelectionInRange, type Portion, type PortionSelection } from '../catalogue';
import {
  createTextSchema,
  mealItemSchema,
  MAX_NAME_LENGTH,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MEALS,
  PORTION_GRAMS_RANGE,
  profileSchema,
  type EntityFields,
  type MealItem,
  type Meal,
  type Profile,
} from '../entities';
import {
  allowBlank,
  createEntryTimeSchema,
  createOptionalTextSchema,
  createTypedNumberSchema,
} from '../forms';
import { formatNumber } from '../numbers';
import type { EntryTime, Timestamp } from '../time';

const MIN_KCAL_GOAL = 800;
const MAX_QUICK_ADD_KCAL = 10_000;
const MAX_QUICK_ADD_NUTRIENT_GRAMS = 500;

/** A schema whose every input is typed text. */
type TextFormSchema<Output> = z.ZodType<Output, Record<keyof Output, string>>;

/** Parses typed text with `valueSchema`, whose bounds the error message states. */
export function createAmountSchema(
  valueSchema: z.ZodNumber,
  unit: string,
): z.ZodType<number, string> {
  const [min, max] = [valueSchema.minValue, valueSchema.maxValue].map((bound) =>
    formatNumber(bound ?? 0),
  );
  const noun = valueSchema.format === 'safeint' ? 'a whole number' : 'an amount';
  return createTypedNumberSchema(valueSchema, `Enter ${noun} from ${min} to ${max} ${unit}.`);
}

export function formatPortionRangeMessage(): string {
  const { min, max } = PORTION_GRAMS_RANGE;
  return `Choose a portion from ${min} to ${formatNumber(max)} g or ml.`;
}

export function isPortionInRange(item: MealItem): boolean {
  return mealItemSchema.shape.grams.safeParse(item.grams).success;
}

export interface PortionFormValues {
  count: string;
  portionLabel: string;
}

export function createPortionFormSchema(
  portions: readonly Portion[],
): z.ZodType<PortionSelection, PortionFormValues> {
  return z
    .object({
      count: createTypedNumberSchema(z.number(), 'Enter an amount, such as 2 or 0.5.'),
      portionLabel: z.string(),
    })
    .transform(({ count, portionLabel }, context) => {
      const portion = portions.find(({ label }) => label === portionLabel);
      if (portion && isSelectionInRange({ portion, count })) return { portion, count };
      context.addIssue({ code: 'custom', path: ['count'], message: formatPortionRangeMessage() });
      return z.NEVER;
    });
}

export function createQuickAddFormSchema(): TextFormSchema<
  Pick<MealItem, 'kcal' | 'proteinG' | 'fibreG'> & { name: string | null }
> {
  const gramsSchema = allowBlank(
    createAmountSchema(z.number().min(0).max(MAX_QUICK_ADD_NUTRIENT_GRAMS), 'g'),
  );
  return z.object({
    name: createOptionalTextSchema(MAX_NAME_LENGTH),
    kcal: createAmountSchema(z.number().min(0).max(MAX_QUICK_ADD_KCAL), 'kcal'),
    proteinG: gramsSchema,
    fibreG: gramsSchema,
  });
}

export function createSavedMealFormSchema(): z.ZodType<
  EntityFields<'savedMeal'>,
  EntityFields<'savedMeal'>
> {
  const itemCountMessage = `A saved meal holds from 1 to ${MAX_SAVED_MEAL_ITEM_COUNT} foods.`;
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
    items: z
      .array(mealItemSchema)
      .min(1, itemCountMessage)
      .max(MAX_SAVED_MEAL_ITEM_COUNT, itemCountMessage),
  });
}

/** An unchanged `storedKcalGoal` is accepted even below `MIN_KCAL_GOAL`. */
export function createFoodGoalsFormSchema(
  storedKcalGoal?: number | null,
): TextFormSchema<Pick<Profile, 'kcalGoal' | 'proteinGoalG' | 'fibreGoalG'>> {
  const { kcalGoal, proteinGoalG, fibreGoalG } = profileSchema.shape;
  const maxKcal = kcalGoal.unwrap().maxValue ?? Infinity;
  return z.object({
    kcalGoal: allowBlank(
      createTypedNumberSchema(
        z.int().max(maxKcal),
        `Enter a whole number from ${MIN_KCAL_GOAL} to ${formatNumber(maxKcal)} kcal.`,
      ).refine(
        (kcal) => kcal >= MIN_KCAL_GOAL || kcal === storedKcalGoal,
        `Cairnwell can’t set a goal under ${MIN_KCAL_GOAL} kcal. Please talk to your clinician about eating less than that.`,
      ),
    ),
    proteinGoalG: allowBlank(createAmountSchema(proteinGoalG.unwrap(), 'g')),
    fibreGoalG: allowBlank(createAmountSchema(fibreGoalG.unwrap(), 'g')),
  });
}

export function createMealTimeFormSchema(
  getNow: () => Timestamp,
): z.ZodType<{ meal: Meal; entryTime: EntryTime }, { meal: Meal; entryTime: EntryTime | null }> {
  return z.object({ meal: z.enum(MEALS), entryTime: createEntryTimeSchema(getNow) });
}
