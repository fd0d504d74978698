import { findFoodById, type Food, type FoodGroup } from '../catalogue';
import { isInGroups } from '../catalogue/foodGroups';
import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { extractTerms, listTerms } from '../catalogue/tokens';
import { getHeadTerm, isUnquantified, type Clause } from './clauses';
import { isPlural } from './segments';

const MEAT_FREE_GROUPS: FoodGroup[] = ['vegetables', 'pulsesAndNuts', 'dairy'];
const SAVOURY_GROUPS: FoodGroup[] = [...MEAT_FREE_GROUPS, 'meat', 'fish', 'saucesAndSpreads'];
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
/** Words of the vegetables that name a flavour. Others are side dishes: "mash", "jacket potato". */
const FLAVOUR_VEGETABLE_TERMS =
  extractTerms(`tomato leek mushroom spinach onion carrot pea broccoli cauliflower
  pepper squash butternut parsnip celery celeriac courgette aubergine pumpkin beetroot asparagus kale sweetcorn
  watercress fennel ginger garlic chilli potato vegetable sweet red green spring roast sun dried spicy spiced creamy homemade fresh`);
/** Nouns that only repeat the kind of the food before them ("Peroni beer"), with the portions of that kind. */
const CATEGORY_PORTIONS: [categoryNames: string, portionLabels: string[]][] = [
  ['biscuit', ['biscuit', 'finger']],
  ['cracker', ['cracker', 'crispbread']],
  ['cereal', ['bowl', 'biscuit']],
  ['bread', ['slice', 'roll', 'piece', 'pitta', 'naan', 'chapati']],
  ['lager beer', ['pint']],
  ['coffee', ['cup', 'shot']],
  ['crisps', ['bag', 'crisp']],
  ['sweets', ['sweet', 'tube']],
  ['chocolate', ['bar', 'square']],
  ['pasta lettuce', ['portion']],
  ['wine cider', []],
];
const portionLabelsByCategory = new Map(
  CATEGORY_PORTIONS.flatMap(([names, labels]) =>
    extractTerms(names).map((term) => [term, labels] as const),
  ),
);
/** Foods that are logged beside their filling when the catalogue lacks the combination. */
const CARRIER_TERMS = extractTerms('sandwich wrap roll bap cob barm baguette bagel pitta omelette');

function findPortionLabel(food: Food, clause: Clause): string | undefined {
  if (clause.nameTokens.length !== 1) return undefined;
  return food.portions.find(({ label }) => extractTerms(label).join(' ') === getHeadTerm(clause))
    ?.label;
}

/** True for "Cheerios cereal", and false for the unpunctuated list "orange juice coffee". */
function isCategoryOf(category: Clause, clause: Clause): boolean {
  const { food } = clause;
  const portionLabels = portionLabelsByCategory.get(getHeadTerm(category));
  if (
    !food ||
    !portionLabels ||
    category.nameTokens.length > 1 ||
    food.group !== category.food?.group
  )
    return false;
  const portions = food.isDrink ? [food.defaultSelection.portion] : food.portions;
  return (
    extractTerms(food.name).includes(getHeadTerm(category)) ||
    portions.some(({ label }) => portionLabels.includes(label))
  );
}

function isSideDish({ food, nameTokens }: Clause): boolean {
  const terms = listTerms(nameTokens);
  return food?.group === 'vegetables'
    ? !terms.every((term) => FLAVOUR_VEGETABLE_TERMS.includes(term))
    : terms.includes('yoghurt');
}

function isFlavourOf(flavour: Clause, dish: Clause): boolean {
  return (
    isInGroups(flavour.food, flavourGroupsByDish.get(getHeadTerm(dish)) ?? []) &&
    !isPlural(flavour.nameTokens) &&
    !listTerms(dish.nameTokens).includes(getHeadTerm(flavour)) &&
    !(dish.nameTokens.length > 1 && isSideDish(flavour)) &&
    !flavourGroupsByDish.has(getHeadTerm(flavour))
  );
}

/** "Tomato and lentil soup" lists flavours, whereas "an apple and orange juice" lists foods. */
function isFlavourList(first: Clause, second: Clause, indexes: readonly FoodIndex[]): boolean {
  if (
    second.link !== 'and' ||
    second.nameTokens.length === 1 ||
    second.food?.group === 'saucesAndSpreads'
  )
    return false;
  const dishTerm = getHeadTerm(second);
  if (MIXED_FRUIT_DISH_TERMS.includes(dishTerm)) return true;
  if (first.food?.group !== 'vegetables') return !!second.hasFlavour;
  // A vegetable before a meat dish is served beside it: "broccoli and cottage pie".
  const nextFlavour = findFoodByTerms(listTerms(second.nameTokens.slice(0, -1)), indexes);
  return dishTerm === 'soup' || isInGroups(nextFlavour, MEAT_FREE_GROUPS);
}

/** Returns one clause if `first` and `second` name a single food. */
function mergePair(
  first: Clause,
  second: Clause,
  indexes: readonly FoodIndex[],
): Clause | undefined {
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
  if (!second.food || !isUnquantified(second)) return undefined;
  // "No" covers one food, so "no mayo crisps" is not a flavour of crisps.
  const isNegated = /\b(no|without) $/i.test(first.textBefore) && isUnquantified(first);
  if (isNegated && second.food.group !== 'saucesAndSpreads') return undefined;
  const merged = {
    ...second,
    link: first.link,
    quantity: first.quantity,
    textBefore: first.textBefore,
    start: first.start,
  };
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
  if (
    isAdjacent &&
    (isCategoryOf(second, first) ||
      first.food === second.food ||
      findPortionLabel(first.food, second))
  ) {
    return { ...first, end: second.end };
  }
  const isSauceOnMain = second.food.group === 'saucesAndSpreads' && second.nameTokens.length > 1;
  if (
    ((isAdjacent && !isSauceOnMain) || isFlavourList(first, second, indexes)) &&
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
    if (!isUnquantified(clause) || (clause.link !== 'and' && clause.link !== 'adjacent')) break;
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
    const followsFilling = clause.link === 'adjacent' && isUnquantified(clause);
    if (followsFilling) distributeCarrierCount(clause, clauses.slice(0, index));
    const next = clauses[index + 1];
    const precedesFilling =
      next?.link === 'with' && isInGroups(next.food, [...SAVOURY_GROUPS, 'eggs']);
    if (getHeadTerm(clause) === 'sandwich' && (followsFilling || precedesFilling)) {
      clause.food = findFoodById('sandwich-bread-buttered');
      clause.quantity = { count: clause.quantity.count, measure: { labels: [] } };
    }
  });
}

/** Merges neighbouring clauses that name one dish which the catalogue has no alias for. */
export function mergeCompounds(
  clauses: readonly Clause[],
  indexes: readonly FoodIndex[],
): Clause[] {
  const result: Clause[] = [];
  for (const clause of [...clauses].reverse()) {
    const merged = result[0] && mergePair(clause, result[0], indexes);
    if (merged) result[0] = merged;
    else result.unshift({ ...clause });
  }
  separateCarriers(result);
  return result;
}
