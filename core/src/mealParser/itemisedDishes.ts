import type { FoodGroup } from '../catalogue';
import { extractTerms, joinWords } from '../catalogue/tokens';
import { getHeadTerm, type Clause } from './clauses';

const DISH_GROUPS: FoodGroup[] = [
  'homeDishes',
  'soupsSaladsAndSandwiches',
  'takeawaysAndWorldDishes',
];
const NON_COMPONENT_GROUPS: FoodGroup[] = ['drinks', 'sweetsAndSnacks'];
/** Introduces all of a dish, unlike "made with", which may name only what was unusual. */
const ITEMISATION_PATTERN =
  /^\W*(:|(so )?((which|that|it) (was|is)|that.?s|so)( just)?|made (up |out )?(of|from)|consist(ing|ed) of)\W*(some\s*)?$/i;
const CURRY_TERMS = extractTerms(
  'curry jalfrezi korma masala bhuna balti madras vindaloo dhansak josh saag',
);
const LEAF_TERMS = extractTerms('lettuce rocket spinach watercress leaves');
const MIN_PLATE_COMPONENT_COUNT = 3;

function isInGroups({ food }: Clause, groups: readonly FoodGroup[]): boolean {
  return !!food?.group && groups.includes(food.group);
}

function isItemised(dish: Clause, laterClauses: readonly Clause[], transcript: string): boolean {
  const [first] = laterClauses;
  if (!dish.food || !first?.food || first.link === 'and') return false;
  const dishName = joinWords(dish.nameTokens);
  if (dishName === 'curry') return CURRY_TERMS.includes(getHeadTerm(first));

  const isDish = /(smoothie|salad)$/.test(dishName) || isInGroups(dish, DISH_GROUPS);
  if (ITEMISATION_PATTERN.test(transcript.slice(dish.end, first.start)))
    return laterClauses.length > 1 && isDish;
  if (dishName === 'smoothie') return first.link === 'with' && isInGroups(first, ['fruit']);

  const endIndex = laterClauses.findIndex((clause) => isInGroups(clause, NON_COMPONENT_GROUPS));
  const components = endIndex < 0 ? laterClauses : laterClauses.slice(0, endIndex);
  if (dishName === 'salad')
    return components.some((clause) => LEAF_TERMS.includes(getHeadTerm(clause)));
  // A shorter list, or one without meat, names extras: "a roast dinner with stuffing and gravy".
  return (
    dish.food.defaultSelection.portion.label === 'plate' &&
    components.length >= MIN_PLATE_COMPONENT_COUNT + Number(first.link === 'with') &&
    components.some((clause) => isInGroups(clause, ['meat'])) &&
    !/\b(then|later|for)\b/i.test(transcript.slice(dish.end, components[1]?.start))
  );
}

/** Replaces a dish by the components that follow it, which would otherwise count twice. */
export function removeItemisedDishes(clauses: readonly Clause[], transcript: string): Clause[] {
  let dish: Clause | undefined;
  return clauses.flatMap((original, index) => {
    const clause = dish ? { ...original, link: dish.link, start: dish.start } : original;
    dish = isItemised(clause, clauses.slice(index + 1), transcript) ? clause : undefined;
    return dish ? [] : clause;
  });
}
