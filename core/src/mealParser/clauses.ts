import type { Food } from '../catalogue';
import { joinWords, type Token } from '../catalogue/tokens';
import { PRODUCT_BRANDS } from '../catalogue/vocabulary';
import { isQuantityStated, readQuantity, type Quantity } from './quantity';
import type { Segment } from './segments';

/** How a clause relates to the one before it, from weakest to strongest. */
const LINKS = [
  'adjacent',
  'of',
  'comma',
  'or',
  'and',
  'on',
  'with',
  'no',
  'negation',
  'correction',
  'deletion',
] as const;
type Link = (typeof LINKS)[number];

/** At most one quantity and one food name. Either can be missing until clauses are combined. */
export interface Clause {
  link: Link;
  quantity: Quantity;
  /** The food's name with the descriptors and unknown words before it. */
  nameTokens: Token[];
  /** The food whose name or alias ends `nameTokens`. */
  food?: Food;
  /** Those of `nameTokens` that are neither a food nor a descriptor. */
  unknownTokens: Token[];
  /** `nameTokens` starts with another food that flavours this one: "leek pie". */
  hasFlavour?: boolean;
  /** `quantity` may belong to the previous clause. */
  isAmountAmbiguous?: boolean;
  /** The share of `quantity` that was eaten: 0.5 after "but I only ate half". */
  eatenFraction?: number;
  /** The transcript between the previous clause and this one. */
  textBefore: string;
  /** Offsets into the transcript. */
  start: number;
  end: number;
}

const NAME_KINDS: readonly Segment['kind'][] = ['food', 'descriptor', 'unknown'];

function isName({ kind }: Segment): boolean {
  return NAME_KINDS.includes(kind);
}

/** True for "a Muller", where the brand stands for a food. */
function isBrandNoun(segments: readonly Segment[]): boolean {
  const name = joinWords(segments.filter(isName).flatMap(({ tokens }) => tokens));
  return segments[0]?.kind === 'article' && PRODUCT_BRANDS.includes(name);
}

function combineLinks(current: Link, next: Link): Link {
  // "And actually a biscuit" and "oh wait, and a biscuit" add a food.
  const links = [current, next];
  if (links.includes('and') && links.includes('correction')) return 'and';
  if (current === 'no' && next === 'comma') return 'correction';
  if (next === 'and' && (current === 'no' || current === 'negation')) return 'and';
  return LINKS.indexOf(next) > LINKS.indexOf(current) ? next : current;
}

function createClause(link: Link, segments: readonly Segment[]): Omit<Clause, 'textBefore'> {
  const nameTokens = segments.filter(isName).flatMap((segment) => segment.tokens);
  return {
    link,
    quantity: readQuantity(segments),
    nameTokens,
    food: segments.find((segment) => segment.kind === 'food')?.food,
    unknownTokens: isBrandNoun(segments)
      ? nameTokens
      : segments.flatMap(({ kind, tokens }) => (kind === 'unknown' ? tokens : [])),
    start: segments[0]?.tokens[0]?.start ?? 0,
    end: segments.at(-1)?.tokens.at(-1)?.end ?? 0,
  };
}

/** Removes the location after "from" or "at": "from the bakery". */
function removeLocations(segments: readonly Segment[]): Segment[] {
  let isInLocation = false;
  return segments.filter(({ kind }, index) => {
    const isFirstWord = segments[index - 1]?.kind === 'location';
    const isSkipped =
      isInLocation &&
      (kind === 'unknown' ||
        (isFirstWord && ['article', 'determiner', 'number', 'descriptor'].includes(kind)));
    isInLocation = isSkipped || kind === 'location';
    return !isSkipped;
  });
}

/** A measure straight after a food is part of its name ("cod fillets"), unless "of" follows. */
function isNameSuffix({ kind }: Segment, next: Segment | undefined): boolean {
  if (kind === 'extraHalf')
    return !next || !(isName(next) || next.kind === 'of' || next.kind === 'measure');
  return kind === 'measure' && next?.kind !== 'of';
}

export function splitClauses(allSegments: readonly Segment[], transcript: string): Clause[] {
  const segments = removeLocations(allSegments);
  const clauses: Omit<Clause, 'textBefore'>[] = [];
  let link: Link = 'and';
  let pending: Segment[] = [];

  const closeClause = (): void => {
    const clause = createClause(link, pending);
    pending = [];
    if (
      clause.nameTokens.length === 0 &&
      !isQuantityStated(clause.quantity) &&
      !clause.quantity.isRepeat
    )
      return;
    clauses.push(clause);
    link = 'adjacent';
  };
  const addLink = (nextLink: Link): void => {
    closeClause();
    link = combineLinks(link, nextLink);
  };

  segments.forEach((segment, index) => {
    const { kind, tokens } = segment;
    const hasName = pending.some(isName);
    const hasFood = pending.some((item) => item.kind === 'food');
    const hasNoun = hasFood || pending.some((item) => item.kind === 'unknown');
    const segmentLink = LINKS.find((candidate) => candidate === kind);
    if (kind === 'deletion') {
      closeClause();
      clauses.push(createClause('deletion', [segment]));
      link = 'and';
    } else if ((kind === 'of' || kind === 'or') && !hasNoun && pending.length > 0) {
      pending.push(segment);
    } else if (segmentLink) {
      addLink(segmentLink);
    } else if (kind === 'filler' || kind === 'location' || kind === 'determiner') {
      if (hasNoun) addLink('comma');
      // A negation covers only what directly follows: "didn't have lunch, just soup".
      else if (kind === 'filler' && link === 'negation') link = 'and';
      else if (kind === 'filler' && link === 'no') link = 'correction';
    } else if (kind === 'large' && link === 'negation' && !hasName) {
      // "Not a lot of rice" negates the size and not the food.
      link = 'comma';
      pending.push({ kind: 'small', tokens });
    } else if (hasFood && isNameSuffix(segment, segments[index + 1])) {
      const isCounted = pending.some((item) =>
        ['number', 'couple', 'few', 'article'].includes(item.kind),
      );
      const hasMeasure = pending.some((item) => item.kind === 'measure');
      pending.push(
        kind === 'extraHalf' || (isCounted && !hasMeasure) ? segment : { kind: 'filler', tokens },
      );
    } else if (kind === 'extraHalf' && hasName) {
      addLink('and');
      pending.push({ kind: 'number', value: 0.5, tokens: tokens.slice(1) });
    } else {
      const isNameComplete =
        hasFood || (!isName(segment) && (hasNoun || (kind === 'article' && isBrandNoun(pending))));
      if (isNameComplete) closeClause();
      pending.push(segment);
    }
  });
  closeClause();
  return clauses.map((clause, index) => ({
    ...clause,
    textBefore: transcript.slice(clauses[index - 1]?.end ?? 0, clause.start),
  }));
}

/** True when no quantity and no article precede the name. */
export function isUnquantified({ quantity }: Clause): boolean {
  return !isQuantityStated(quantity) && !quantity.hasArticle;
}

export function getHeadTerm(clause: Clause): string {
  return clause.nameTokens.at(-1)?.term ?? '';
}

export function hasNoun({ food, unknownTokens }: Clause): boolean {
  return !!food || unknownTokens.length > 0;
}

export function isSameKind(first: Clause, second: Clause): boolean {
  return (!!first.food && first.food === second.food) || getHeadTerm(first) === getHeadTerm(second);
}
