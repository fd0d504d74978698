import type { Measure } from './measures';
import type { Segment } from './segments';

/** An amount as spoken, before it is applied to a food. Absent fields were not stated. */
export interface Quantity {
  count?: number;
  measure?: Measure;
  size?: 'small' | 'large';
  /** A stated weight or volume of each counted item. */
  grams?: number;
  /** Whether `grams` was a volume. Absent once "of" binds it to the next food. */
  isVolume?: boolean;
  hasArticle?: boolean;
  /** "Another": without a name, it repeats an earlier food. */
  isRepeat?: boolean;
  /** `count` stands for "a few". */
  isVague?: boolean;
}

const MIN_LARGE_INCHES = 12;

export function isQuantityStated({ count, measure, size, grams }: Quantity): boolean {
  return [count, measure, size, grams].some((value) => value !== undefined);
}

function addMeasure(quantity: Quantity, measure: Measure, previousCount?: number): Quantity {
  if (!measure.isExact) return { ...quantity, measure };
  const { count = 1, ...otherFields } = quantity;
  const { grams = 1, isVolume } = measure;
  const weighedQuantity = { ...otherFields, grams: count * grams, isVolume };
  return previousCount === undefined
    ? weighedQuantity
    : { ...weighedQuantity, count: previousCount };
}

/** Combines segments such as "two", "330", "ml", "cans", or "half", "a", "small", "tin". */
export function readQuantity(segments: readonly Segment[]): Quantity {
  let quantity: Quantity = {};
  let previousCount: number | undefined;
  for (const segment of segments) {
    switch (segment.kind) {
      case 'number': {
        const isDozen = segment.tokens[0]?.word === 'dozen';
        previousCount = isDozen ? undefined : quantity.count;
        quantity.count = segment.value * (isDozen ? (quantity.count ?? 1) : 1);
        break;
      }
      case 'measure':
        quantity = addMeasure(quantity, segment.measure, previousCount);
        break;
      case 'otherUnit':
        quantity.count = previousCount;
        break;
      case 'or':
        delete quantity.count;
        break;
      case 'article':
        quantity.hasArticle = true;
        break;
      case 'another':
        quantity.hasArticle = true;
        quantity.isRepeat = true;
        break;
      case 'of':
        // The article in "a bit of baguette" or "a third of the rice" does not count the food.
        if (!quantity.measure && (quantity.size || (quantity.count ?? 1) < 1))
          quantity.hasArticle = false;
        delete quantity.isVolume;
        break;
      case 'small':
      case 'large':
        quantity.size = segment.kind;
        break;
      case 'couple':
        quantity.count = 2;
        break;
      case 'few':
        quantity.count = 3;
        quantity.isVague = true;
        break;
      case 'inch':
        // The number is a diameter or a length, and not a count.
        quantity = {
          count: previousCount,
          hasArticle: true,
          size: (quantity.count ?? 0) >= MIN_LARGE_INCHES ? 'large' : undefined,
        };
        break;
      case 'most':
        quantity.count = 0.75;
        break;
      case 'extraHalf':
        quantity.count = (quantity.count ?? 1) + 0.5;
        break;
    }
  }
  return quantity;
}

/** Applies a later statement about the same food; what it does not restate still holds. */
export function reviseQuantity(original: Quantity, revision: Quantity): Quantity {
  if (revision.grams !== undefined || revision.measure) return revision;
  // A bare number after a weight restates the weight: "200 grams, no, 150".
  if (original.grams !== undefined && revision.count !== undefined && revision.count >= 10) {
    return { grams: revision.count };
  }
  return { ...original, ...revision };
}
