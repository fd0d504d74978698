import type { FoodGroup } from '../catalogue';
import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { DISH_GROUPS, isInGroups } from '../catalogue/foodGroups';
import { extractTerms, joinWords, listTerms } from '../catalogue/tokens';
import { getHeadTerm, type Clause } from './clauses';

const NON_COMPONENT_GROUPS: FoodGroup[] = ['drinks', 'sweetsAndSnacks'];
/** Introduces all of a dish, unlike "made with", which may name only what was unusual. */
const ITEMISATION_PATTERN =
  /^\W*(:|(so )?((which|that|it) (was|is)|that.?s|so)( just)?|made (up |out )?(of|from)|consist(ing|ed) of)\W*(some\s*)?$/i;
const CURRY_TERMS = extractTerms(
  'curry jalfrezi korma masala bhuna balti madras vindaloo dhansak josh saag',
);
/** Dishes whose listed parts are only a flavour or a filling, unless they include the bread. */
const BASE_DISH_TERMS = extractTerms('pizza sandwich toastie panini wrap pie quiche');
const LEAF_TERMS = extractTerms('lettuce rocket spinach watercress leaves');
const TRIMMING_TERMS = extractTerms('blankets pudding stuffing haggis');
const NEXT_COURSE_PATTERN = /\b(then|later|for|after|afterwards|followed|lunch|dinner)\b/i;
const MIN_PLATE_COMPONENT_COUNT = 3;

/** Returns the clauses after `dishIndex`, up to a drink, a sweet or the next course. */
function listComponents(
  clauses: readonly Clause[],
  dishIndex: number,
  transcript: string,
): Clause[] {
  const endIndex = clauses.findIndex(
    (clause, index) =>
      index > dishIndex &&
      (isInGroups(clause.food, NON_COMPONENT_GROUPS) ||
        NEXT_COURSE_PATTERN.test(transcript.slice(clauses[index - 1]?.end, clause.start))),
  );
  return clauses.slice(dishIndex + 1, endIndex < 0 ? undefined : endIndex);
}

function isItemised(clauses: readonly Clause[], dishIndex: number, transcript: string): boolean {
  const dish = clauses[dishIndex];
  const components = listComponents(clauses, dishIndex, transcript);
  const [first] = components;
  if (!dish?.food || !first?.food || first.link === 'and') return false;
  const dishName = joinWords(dish.nameTokens);
  if (dishName === 'curry') {
    const isSideDish = first.link === 'with' || /^ on the side/i.test(transcript.slice(first.end));
    return !isSideDish && CURRY_TERMS.includes(getHeadTerm(first));
  }

  const isDish = /(smoothie|salad)$/.test(dishName) || isInGroups(dish.food, DISH_GROUPS);
  if (ITEMISATION_PATTERN.test(first.textBefore)) {
    const isBaseOmitted =
      BASE_DISH_TERMS.includes(getHeadTerm(dish)) &&
      !components.some((clause) => isInGroups(clause.food, ['breadsAndGrains']));
    return isDish && !isBaseOmitted && clauses.length > dishIndex + 2;
  }
  if (dishName === 'smoothie') return first.link === 'with' && isInGroups(first.food, ['fruit']);

  if (dishName === 'salad')
    return components.some((clause) => LEAF_TERMS.includes(getHeadTerm(clause)));
  // A shorter list, or one without the main meat, names extras: "a roast dinner with stuffing and gravy".
  return (
    dish.food.defaultSelection.portion.label === 'plate' &&
    components.length >= MIN_PLATE_COMPONENT_COUNT + Number(first.link === 'with') &&
    components.some(
      (clause) =>
        isInGroups(clause.food, ['meat']) && !TRIMMING_TERMS.includes(getHeadTerm(clause)),
    )
  );
}

/** Reads "soup which was tomato" as tomato soup. */
function mergeVarieties(clauses: readonly Clause[], indexes: readonly FoodIndex[]): Clause[] {
  const result: Clause[] = [];
  for (const clause of clauses) {
    const dish = result.at(-1);
    const isVariety =
      dish?.nameTokens.length === 1 &&
      getHeadTerm(dish) !== 'salad' &&
      /\b(was|is) $/i.test(clause.textBefore) &&
      ITEMISATION_PATTERN.test(clause.textBefore);
    const nameTokens = [...clause.nameTokens, ...(dish?.nameTokens ?? [])];
    const food =
      isVariety &&
      isInGroups(dish.food, DISH_GROUPS) &&
      findFoodByTerms(listTerms(nameTokens), indexes);
    if (dish && food) result.splice(-1, 1, { ...dish, food, nameTokens, end: clause.end });
    else result.push(clause);
  }
  return result;
}

/** Replaces a dish by the components that follow it, which would otherwise count twice. */
export function removeItemisedDishes(
  spokenClauses: readonly Clause[],
  transcript: string,
  indexes: readonly FoodIndex[],
): Clause[] {
  const clauses = mergeVarieties(spokenClauses, indexes);
  let dish: Clause | undefined;
  return clauses.flatMap((original, index) => {
    const clause = dish ? { ...original, link: dish.link, start: dish.start } : original;
    dish = isItemised(clauses, index, transcript) ? clause : undefined;
    return dish ? [] : clause;
  });
}
