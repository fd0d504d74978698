import { findFoodById, type Food, type FoodGroup } from '../catalogue';
import { extractTerms } from '../catalogue/tokens';
import { getHeadTerm, type Clause } from './clauses';
import { isQuantityStated } from './quantity';
import { isPlural } from './segments';

const SAVOURY_GROUPS: FoodGroup[] = [
  'vegetables',
  'pulsesAndNuts',
  'meat',
  'fish',
  'dairy',
  'saucesAndSpreads',
];
const SWEET_GROUPS: FoodGroup[] = ['fruit', 'pulsesAndNuts', 'sweetsAndSnacks', 'saucesAndSpreads'];
const DISH_FLAVOURS: [dishNames: string, flavourGroups: FoodGroup[]][] = [
  [
    'soup curry stew casserole risotto pizza quiche crisps lasagne tagine korma masala biryani bake pasty',
    SAVOURY_GROUPS,
  ],
  [
    'madras bhuna balti jalfrezi fry mein fajitas burrito tacos kebab samosa gyoza ravioli fishcake',
    SAVOURY_GROUPS,
  ],
  ['chilli bolognese', ['meat']],
  ['pie tart sauce chutney dressing', [...SAVOURY_GROUPS, 'fruit']],
  ['cake muffin cheesecake cookie flapjack brownie mousse milkshake shake bar', SWEET_GROUPS],
  ['toastie', ['dairy', 'vegetables']],
  ['smoothie juice', ['fruit', 'vegetables']],
  ['crumble squash cordial jam jelly sorbet compote cider', ['fruit']],
];
/** The food groups that name a dish's flavour, not a second food, when they precede it. */
const flavourGroupsByDish = new Map(
  DISH_FLAVOURS.flatMap(([names, groups]) =>
    extractTerms(names).map((term) => [term, groups] as const),
  ),
);
const MIXED_FRUIT_DISH_TERMS = extractTerms('smoothie crumble squash cordial');
/** Nouns that only repeat the kind of the food before them: "Peroni lager". */
const CATEGORY_TERMS = extractTerms(
  'biscuit cracker cereal bread pasta lager beer wine cider lettuce crisps sweets coffee chocolate',
);
/** Foods that are logged beside their filling when the catalogue lacks the combination. */
const CARRIER_TERMS = extractTerms('sandwich wrap roll bap cob barm baguette bagel pitta omelette');

function isBare({ quantity }: Clause): boolean {
  return !isQuantityStated(quantity) && !quantity.hasArticle;
}

function findPortionLabel(food: Food, clause: Clause): string | undefined {
  if (clause.nameTokens.length !== 1) return undefined;
  return food.portions.find(({ label }) => extractTerms(label).join(' ') === getHeadTerm(clause))
    ?.label;
}

function isFlavourOf(flavour: Clause, dish: Clause): boolean {
  const groups = flavourGroupsByDish.get(getHeadTerm(dish));
  return (
    !!flavour.food?.group &&
    !!groups?.includes(flavour.food.group) &&
    !isPlural(flavour.nameTokens) &&
    !flavourGroupsByDish.has(getHeadTerm(flavour))
  );
}

/** "Tomato and lentil soup" lists flavours, whereas "an apple and orange juice" lists foods. */
function isFlavourList(first: Clause, second: Clause): boolean {
  if (
    second.link !== 'and' ||
    second.nameTokens.length === 1 ||
    second.food?.group === 'saucesAndSpreads'
  )
    return false;
  return (
    !!second.hasFlavour ||
    first.food?.group === 'vegetables' ||
    MIXED_FRUIT_DISH_TERMS.includes(getHeadTerm(second))
  );
}

/** Returns one clause if `first` and `second` name a single food. */
function mergePair(first: Clause, second: Clause): Clause | undefined {
  // "An omelette made with two eggs".
  const countedLabel =
    first.food &&
    second.link === 'with' &&
    second.quantity.count &&
    findPortionLabel(first.food, second);
  if (countedLabel)
    return {
      ...first,
      end: second.end,
      quantity: { ...second.quantity, measure: { labels: [countedLabel] } },
    };
  if (!second.food || !isBare(second)) return undefined;
  const merged = { ...second, link: first.link, quantity: first.quantity, start: first.start };
  const isAdjacent = second.link === 'adjacent';
  const label = findPortionLabel(second.food, first);
  // "A three egg omelette", "a wedge of lime".
  if (label && (second.link === 'of' || (isAdjacent && !isPlural(first.nameTokens)))) {
    return { ...merged, quantity: { ...first.quantity, measure: { labels: [label] } } };
  }
  // An unknown container: "a flask of soup".
  if (!first.food) return second.link === 'of' ? merged : undefined;
  // The kind, then the variety: "some nuts, cashews".
  const isVariety =
    first.nameTokens.length === 1 &&
    first.food.group === second.food.group &&
    extractTerms(second.food.name).at(-1) === getHeadTerm(first);
  if (isVariety && (isAdjacent || second.link === 'comma')) return merged;
  const isCategory =
    second.nameTokens.length === 1 &&
    first.food.group === second.food.group &&
    CATEGORY_TERMS.includes(getHeadTerm(second));
  if (
    isAdjacent &&
    (isCategory || first.food === second.food || findPortionLabel(first.food, second))
  ) {
    return { ...first, end: second.end };
  }
  const isSauceOnMain = second.food.group === 'saucesAndSpreads' && second.nameTokens.length > 1;
  if (
    ((isAdjacent && !isSauceOnMain) || isFlavourList(first, second)) &&
    isFlavourOf(first, second)
  ) {
    return {
      ...merged,
      nameTokens: [...first.nameTokens, ...second.nameTokens],
      unknownTokens: [...first.unknownTokens, ...second.unknownTokens],
      hasFlavour: true,
    };
  }
  return undefined;
}

/** Moves the count in "two brie and bacon rolls" to the rolls, and scales each filling by it. */
function distributeCarrierCount(carrier: Clause, precedingClauses: readonly Clause[]): void {
  const fillings: Clause[] = [];
  for (const clause of precedingClauses.slice(-3).reverse()) {
    fillings.push(clause);
    if (!isBare(clause) || (clause.link !== 'and' && clause.link !== 'adjacent')) break;
  }
  const firstFilling = fillings.at(-1);
  if (!firstFilling || isPlural(firstFilling.nameTokens)) return;
  const { quantity } = firstFilling;
  if (quantity.measure || quantity.grams !== undefined) return;
  carrier.quantity = quantity;
  for (const filling of fillings)
    filling.quantity = { count: quantity.count, measure: { labels: [] } };
}

function separateCarriers(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    if (clause.nameTokens.length !== 1 || !CARRIER_TERMS.includes(getHeadTerm(clause))) return;
    const followsFilling = clause.link === 'adjacent' && isBare(clause);
    if (followsFilling) distributeCarrierCount(clause, clauses.slice(0, index));
    const next = clauses[index + 1];
    const precedesFilling =
      next?.link === 'with' &&
      !!next.food?.group &&
      [...SAVOURY_GROUPS, 'eggs'].includes(next.food.group);
    if (getHeadTerm(clause) === 'sandwich' && (followsFilling || precedesFilling)) {
      clause.food = findFoodById('sandwich-bread-buttered');
      clause.quantity = { count: clause.quantity.count, measure: { labels: [] } };
    }
  });
}

/** Merges neighbouring clauses that name one dish which the catalogue has no alias for. */
export function mergeCompounds(clauses: readonly Clause[]): Clause[] {
  const result: Clause[] = [];
  for (const clause of [...clauses].reverse()) {
    const merged = result[0] && mergePair(clause, result[0]);
    if (merged) result[0] = merged;
    else result.unshift({ ...clause });
  }
  separateCarriers(result);
  return result;
}
