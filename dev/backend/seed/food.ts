import { buildMealItem, createMetricSelection, findFoodById } from '@cairnwell/core/catalogue';
import { MEALS, type MealItem, type Meal } from '@cairnwell/core/entities';
import { createMealEntries } from '@cairnwell/core/food';
import type { RecordVersion } from '@cairnwell/core/sync';
import { MINUTE_MS, toTimestamp, type LocalTime } from '@cairnwell/core/time';
import { createVersion, listSeedDates, type SeedContext } from './context';

/** Each day has one of a meal's `menus`, which list catalogue ids. */
const MEAL_PLANS: Record<Meal, { time: LocalTime; menus: string[][] }> = {
  breakfast: {
    time: '07:20',
    menus: [
      ['weetabix', 'semi-skimmed-milk', 'banana'],
      ['porridge-with-milk', 'blueberries'],
      ['scrambled-eggs', 'wholemeal-toast'],
      ['greek-style-yoghurt', 'blueberries'],
    ],
  },
  lunch: {
    time: '12:20',
    menus: [
      ['chicken-wrap'],
      ['lentil-soup', 'wholemeal-roll'],
      ['jacket-potato', 'tuna-in-brine'],
      ['jacket-potato', 'baked-beans'],
    ],
  },
  dinner: {
    time: '18:15',
    menus: [
      ['salmon-fillet', 'new-potatoes', 'broccoli'],
      ['chilli-con-carne', 'brown-rice'],
      ['chicken-stir-fry'],
      ['cottage-pie', 'peas'],
    ],
  },
  snack: { time: '15:30', menus: [['protein-shake'], ['almonds'], ['apple'], ['latte'], []] },
};
const MAX_DELAY_MINUTES = 40;
const VOICE_PROBABILITY = 0.4;

function buildCatalogueItem(id: string, grams?: number): MealItem {
  const food = findFoodById(id);
  if (!food) throw new RangeError(`Food id=${id} is not in the catalogue`);
  return buildMealItem(food, grams ? createMetricSelection(food, grams) : food.defaultSelection);
}

function generateEntries(context: SeedContext): RecordVersion[] {
  const { now, createId, getRandom } = context;
  return listSeedDates(context)
    .flatMap((date) =>
      MEALS.flatMap((meal) => {
        const { time, menus } = MEAL_PLANS[meal];
        const foodIds = menus[Math.floor(getRandom() * menus.length)] ?? [];
        const at =
          toTimestamp(date, time) + Math.floor(getRandom() * MAX_DELAY_MINUTES) * MINUTE_MS;
        return createMealEntries(
          foodIds.map((id) => buildCatalogueItem(id)),
          { meal },
          at,
          getRandom() < VOICE_PROBABILITY,
        );
      }),
    )
    .filter(({ at }) => at <= now)
    .map((fields) =>
      createVersion('foodEntry', { ...fields, id: createId(), updatedAt: fields.at }),
    );
}

function generateLibrary({ now, createId }: SeedContext): RecordVersion[] {
  const timestamps = { createdAt: now, updatedAt: now };
  const gramsByFoodId = {
    'chicken-breast-raw': 600,
    'tinned-tomatoes': 800,
    'kidney-beans': 240,
    onion: 150,
    'olive-oil': 15,
  };
  return [
    createVersion('privateRecipe', {
      id: createId(),
      ...timestamps,
      title: 'Sunday chicken pot',
      ingredients: Object.entries(gramsByFoodId).map(([id, grams]) =>
        buildCatalogueItem(id, grams),
      ),
      textIngredients: ['Smoked paprika, to taste'],
      steps: 'Brown the chicken and onion in the oil.\nAdd the rest and simmer for 40 minutes.',
      servingCount: 6,
      cookedGrams: 1500,
    }),
    createVersion('savedMeal', {
      id: createId(),
      updatedAt: now,
      name: 'Soup and a roll',
      items: [buildCatalogueItem('lentil-soup'), buildCatalogueItem('wholemeal-roll')],
    }),
    createVersion('drinkPreset', {
      id: createId(),
      ...timestamps,
      name: 'Desk bottle',
      ml: 600,
      item: null,
    }),
  ];
}

export function generateFood(context: SeedContext): RecordVersion[] {
  return [...generateEntries(context), ...generateLibrary(context)];
}
