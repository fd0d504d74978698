import { extractTerms } from '../catalogue/tokens';
import { splitList } from '../catalogue/vocabulary';

export interface Measure {
  /** Portion labels that stand for this measure, in order of preference. */
  labels: readonly string[];
  /** Weight for a food with none of `labels`; without it, the food's default portion applies. */
  grams?: number;
  /** A unit of weight or volume, which is the same for every food. */
  isExact?: boolean;
  isVolume?: boolean;
}

const EXACT_GRAMS: Readonly<Record<string, number>> = {
  'g, gram, gramme, gm, gms, gr, grm': 1,
  'ml, mls, mil, mill, millilitre, milliliter': 1,
  cl: 10,
  'kg, kgs, kilo, kilogram, l, litre, liter': 1000,
  'oz, ounce': 28.35,
  'fl oz, fluid ounce': 28.41,
  'lb, lbs, pound': 453.6,
};

const VOLUME_UNIT_PATTERN = /^(m|cl|fl|l$|lit)/;

type HouseholdMeasure = [spokenNames: string, portionLabels: string, fallbackGrams?: number];

const HOUSEHOLD_MEASURES: readonly HouseholdMeasure[] = [
  ['teaspoon, teaspoonful, tea spoon, tsp', 'teaspoon', 5],
  ['dessertspoon, dessert spoon', 'dessertspoon', 12],
  ['tablespoon, tablespoonful, table spoon, tbsp, tbs, dollop, blob', 'tablespoon', 18],
  ['spoon, spoonful', 'teaspoon, tablespoon', 25],
  ['mouthful, bite, forkful', 'mouthful', 15],
  ['sip', 'sip', 20],
  ['ladle, ladleful', 'ladle', 120],
  ['splash, dash, drop, spot', 'splash, drizzle, teaspoon', 20],
  ['drizzle, squirt, squeeze, smear, scrape', 'drizzle, teaspoon', 10],
  ['sprinkle, sprinkling', 'sprinkle', 8],
  ['pinch', 'pinch', 1],
  ['knob, pat', 'knob', 10],
  ['handful, hand full, fistful', 'handful', 35],
  ['scoop', 'scoop, tablespoon', 55],
  ['pint', 'pint', 568],
  ['glass', 'glass', 250],
  ['cup', 'cup, mug', 200],
  ['mug', 'mug, cup', 260],
  ['shot, measure, single', 'shot, single, glass', 25],
  ['double', 'double'],
  ['bottle', 'bottle', 500],
  ['can, tin', 'can, tin', 330],
  ['bag, packet, pack, pouch, sachet', 'bag, pack, pouch, sachet'],
  ['pot, tub, carton, punnet, box, jar, tray', 'pot, tub, carton, punnet, box, jar, pack'],
  ['bowl, bowlful, dish', 'bowl'],
  ['plate, plateful', 'plate'],
  ['portion, serving, helping, side', 'portion, serving'],
  ['ready meal', 'ready meal'],
  ['slice, round, rasher, sliver', 'slice, rasher, piece'],
  ['piece', 'piece, slice, square, fillet'],
  ['chunk, cube, lump, square', 'chunk, cube, square, piece'],
  ['fillet', 'fillet, breast, steak'],
  ...splitList(
    'ball, bar, block, bunch, capsule, clove, finger, floret, head, leaf, row, spear, stick, strip, segment, tube, nest, triangle',
  ).map((name): HouseholdMeasure => [name, name]),
];

function listMeasureEntries(
  names: string,
  createMeasure: (name: string) => Measure,
): [string, Measure][] {
  return splitList(names).map((name) => [extractTerms(name).join(' '), createMeasure(name)]);
}

/** Keyed by terms, joined with spaces. */
export const MEASURES: ReadonlyMap<string, Measure> = new Map([
  ...Object.entries(EXACT_GRAMS).flatMap(([names, grams]) =>
    listMeasureEntries(names, (name) => ({
      labels: [],
      grams,
      isExact: true,
      isVolume: VOLUME_UNIT_PATTERN.test(name),
    })),
  ),
  ...HOUSEHOLD_MEASURES.flatMap(([names, labels, grams]) =>
    listMeasureEntries(names, (name) => ({ labels: [name, ...splitList(labels)], grams })),
  ),
]);
