import type { MealItem } from '../entities';

/** A household measure. `label` has no count or article: "slice", "small glass". */
export interface Portion {
  label: string;
  /** Absent for a unit symbol, which has no plural. */
  pluralLabel?: string;
  /** Edible weight. For a drink, 1 g stands for 1 ml. */
  grams: number;
}

/** An amount of a food: `count` times `portion`. */
export interface PortionSelection {
  portion: Portion;
  count: number;
}

export type FoodGroup =
  | 'fruit'
  | 'vegetables'
  | 'pulsesAndNuts'
  | 'breadsAndGrains'
  | 'eggs'
  | 'dairy'
  | 'meat'
  | 'fish'
  | 'homeDishes'
  | 'soupsSaladsAndSandwiches'
  | 'takeawaysAndWorldDishes'
  | 'sweetsAndSnacks'
  | 'saucesAndSpreads'
  | 'drinks'
  | 'custom';

export interface Food {
  /** Stored in `MealItem.foodRef`, so it never changes. */
  id: string;
  name: string;
  group?: FoodGroup;
  aliases: readonly string[];
  portions: readonly Portion[];
  defaultSelection: PortionSelection;
  /** From 1 (rare) to 5 (staple); ranks foods that match a query equally well. */
  commonness: number;
  kcalPer100g: number;
  /** A null nutrient is unknown, which differs from zero. */
  proteinPer100g: number | null;
  fibrePer100g: number | null;
  carbohydratePer100g: number | null;
  fatPer100g: number | null;
  cofidCode?: string;
  isEstimate: boolean;
  /** Measured in ml. */
  isDrink: boolean;
  /** A non-alcoholic drink, whose volume counts towards the day's fluids. */
  isFluid?: boolean;
  /** Two or more foods served together, each of which a speaker may give its own amount. */
  isCombination?: boolean;
  /** For a recipe. Each logged item keeps it, because the recipe may be out of reach later. */
  servingGrams?: number;
  /** For a saved meal, the items that `defaultSelection` is logged as. */
  components?: readonly MealItem[];
}

/** The user's own data, which search and the meal parser rank first. */
export interface FoodHistory {
  /** Custom foods, saved meals and the like, in group `custom`. Their index is cached by array identity. */
  ownFoods?: readonly Food[];
  /** Number of entries by `Food.id`. */
  usageCounts?: ReadonlyMap<string, number>;
}
