import {
  createMetricSelection,
  getSelectionGrams,
  type Food,
  type Portion,
  type PortionSelection,
} from '../catalogue';
import { extractTerms, listTerms } from '../catalogue/tokens';
import { roundTo } from '../numbers';
import type { Clause } from './clauses';
import { MEASURES, type Measure } from './measures';
import { isPlural } from './segments';

const SIZE_FACTORS = { small: 0.7, large: 1.35 };
const SIZE_PREFIXES = { small: ['small', 'thin', 'mini'], large: ['large', 'thick'] };
/** Labels of an amount of many pieces, which a count of pieces does not multiply. */
const BULK_LABELS = ['portion', 'handful', 'bowl', 'bag', 'tin', 'tablespoon', 'pack', 'tube'];
const PIECE_LABELS = ['piece', 'slice', 'spear', 'floret', 'stick', 'square', 'ball'];
/** "A few" of anything lighter is a handful. */
const MIN_COUNTED_GRAMS = 10;
/** "A roast chicken" is a serving of it, and not the whole bird. */
const MAX_SINGLE_ITEM_GRAMS = 450;

function findPortion(food: Food, label: string | undefined): Portion | undefined {
  return food.portions.find((portion) => portion.label === label);
}

function isItemPortion({ label }: Portion): boolean {
  return (
    !MEASURES.has(extractTerms(label).at(-1) ?? '') && !MEASURES.has(extractTerms(label).join(' '))
  );
}

function scaleDefault({ defaultSelection }: Food, factor: number): PortionSelection {
  return { portion: defaultSelection.portion, count: defaultSelection.count * factor };
}

function selectMeasure(food: Food, { labels, grams }: Measure, count: number): PortionSelection {
  const defaultPortion = food.defaultSelection.portion;
  const portion =
    findPortion(food, labels[0]) ??
    (labels.includes(defaultPortion.label)
      ? defaultPortion
      : labels.map((label) => findPortion(food, label)).find(Boolean));
  if (portion) return { portion, count };
  if (grams !== undefined) return createMetricSelection(food, grams * count);
  const itemPortion = labels.includes('piece') && food.portions.find(isItemPortion);
  return itemPortion ? { portion: itemPortion, count } : scaleDefault(food, count);
}

/** Selects the amount when no measure was spoken: "ten grapes", "half a pizza", "eggs". */
function selectItems(food: Food, { quantity, nameTokens }: Clause): PortionSelection {
  const { count, hasArticle, isVague } = quantity;
  const { defaultSelection, portions } = food;
  const defaultPortion = defaultSelection.portion;
  const terms = listTerms(nameTokens);
  const namedPortion = portions.find(({ label }) =>
    extractTerms(label).every((term) => terms.includes(term)),
  );
  const itemPortion = namedPortion ?? (isItemPortion(defaultPortion) ? defaultPortion : undefined);

  if (count === undefined || count < 1) {
    if (isPlural(nameTokens)) {
      const isSingleItem =
        defaultSelection.count === 1 && isItemPortion(defaultPortion) && !food.name.endsWith('s');
      return scaleDefault(food, count ?? (isSingleItem && defaultPortion.grams < 80 ? 2 : 1));
    }
    const isWholeItem =
      itemPortion &&
      (count !== undefined || (hasArticle && itemPortion.grams <= MAX_SINGLE_ITEM_GRAMS));
    return isWholeItem
      ? { portion: itemPortion, count: count ?? 1 }
      : scaleDefault(food, count ?? 1);
  }

  const piecePortion = BULK_LABELS.includes(defaultPortion.label)
    ? portions.find((portion) => isItemPortion(portion) || PIECE_LABELS.includes(portion.label))
    : undefined;
  const portion = itemPortion ?? piecePortion ?? defaultPortion;
  // A count is never a number of grams, which is the default measure of a label without a serving.
  if (!portion.pluralLabel) return scaleDefault(food, count);
  const handful = isVague && portion.grams < MIN_COUNTED_GRAMS && findPortion(food, 'handful');
  return handful ? { portion: handful, count: 1 } : { portion, count };
}

function applySize(
  food: Food,
  selection: PortionSelection,
  size: 'small' | 'large',
): PortionSelection {
  const portion = SIZE_PREFIXES[size]
    .map((prefix) => findPortion(food, `${prefix} ${selection.portion.label}`))
    .find(Boolean);
  if (portion) return { portion, count: selection.count };
  return createMetricSelection(food, Math.round(getSelectionGrams(selection) * SIZE_FACTORS[size]));
}

/** Applies the quantity of `clause` to `food`. The portion is one of the food's own, or metric. */
export function selectPortion(food: Food, clause: Clause): PortionSelection {
  const { grams, measure, size, count = 1 } = clause.quantity;
  const { eatenFraction = 1 } = clause;
  if (grams !== undefined)
    return createMetricSelection(food, roundTo(grams * count * eatenFraction, 1));
  const selection = measure ? selectMeasure(food, measure, count) : selectItems(food, clause);
  const roundedSelection = { ...selection, count: roundTo(selection.count * eatenFraction, 2) };
  return size ? applySize(food, roundedSelection, size) : roundedSelection;
}
