import type { Food, FoodGroup, Portion } from './types';

/** One line of a data file. Nutrients are per 100 g, or per 100 ml for a drink. */
export type FoodRow = readonly [
  id: string,
  name: string,
  /** Null when the nutrients are estimates. */
  cofidCode: string | null,
  nutrients: readonly [
    kcal: number,
    protein: number | null,
    fibre: number | null,
    carbohydrate: number | null,
    fat: number | null,
  ],
  commonness: 1 | 2 | 3 | 4 | 5,
  aliases: readonly string[],
  /** Grams by label. The first portion is the default. */
  portions: Readonly<Record<string, number>>,
  defaultCount?: number,
];

export type FoodFlags = Pick<Food, 'isFluid' | 'isCombination'>;

function pluralizeLabel(label: string): string {
  if (/(s|x|ch|sh|ato)$/.test(label)) return `${label}es`;
  if (/[^aeiou]y$/.test(label)) return `${label.slice(0, -1)}ies`;
  return /[al]f$/.test(label) ? `${label.slice(0, -1)}ves` : `${label}s`;
}

export function decodeFoodRow(row: FoodRow, group: FoodGroup, flags?: FoodFlags): Food {
  const [id, name, cofidCode, nutrients, commonness, aliases, gramsByLabel, count = 1] = row;
  const [kcalPer100g, proteinPer100g, fibrePer100g, carbohydratePer100g, fatPer100g] = nutrients;
  const portions = Object.entries(gramsByLabel).map(([label, grams]): Portion => ({
    label,
    pluralLabel: pluralizeLabel(label),
    grams,
  }));
  const [portion] = portions;
  if (!portion) throw new RangeError(`Food id=${id} has no portions`);
  return {
    id,
    name,
    group,
    aliases,
    portions,
    defaultSelection: { portion, count },
    commonness,
    kcalPer100g,
    proteinPer100g,
    fibrePer100g,
    carbohydratePer100g,
    fatPer100g,
    cofidCode: cofidCode ?? undefined,
    isEstimate: cofidCode === null,
    isDrink: group === 'drinks',
    ...flags,
  };
}
