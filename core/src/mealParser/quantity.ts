import type { Measure } from './measures';
import type { Segment } from './segments';

/** An amount as spoken, before it is applied to a food. Absent fields were not stated. */
export interface Quantity {
  count?: number;
  measure?: Measure;
  size?: 'small' | 'large';
  /** A stated weight or volume of each counted item. */
  grams?: number;
  hasArticle?: boolean;
  /** `count` stands for "a few". */
  isVague?: boolean;
}

export function isQuantityStated({ count, measure, size, grams }: Quantity): boolean {
  return [count, measure, size, grams].some((value) => value !== undefined);
}

function addMeasure(quantity: Quantity, measure: Measure, previousCount?: number): Quantity {
  if (!measure.isExact) return { ...quantity, measure };
  const { count = 1, ...otherFields } = quantity;
  const weighedQuantity = { ...otherFields, grams: count * (measure.grams ?? 1) };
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
      case 'or':
        delete quantity.count;
        break;
      case 'article':
        quantity.hasArticle = true;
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
  if (revision.grams !== undefined) return revision;
  if (revision.measure) return { size: original.size, ...revision };
  // A bare number after a weight restates the weight: "200 grams, no, 150".
  if (original.grams !== undefined && revision.count !== undefined && revision.count >= 10) {
    return { grams: revision.count };
  }
  return { ...original, ...revision };
}
