import SearchableMap from 'minisearch/SearchableMap';
import { listFoods } from './foods';
import { isSynonymStart, listTerms, replaceSynonyms, splitTokens } from './tokens';
import type { Food } from './types';
import { BREAD_ROLL_NAMES, STOP_WORDS } from './vocabulary';

/** One name or alias of a food. */
export interface FoodLabel {
  food: Food;
  /** Without stop words. */
  terms: readonly string[];
  isName: boolean;
  /** Has a term that the food's name lacks: "champ" for mashed potato. */
  isDistinctAlias: boolean;
}

export interface FoodIndex {
  labelsByTerm: Map<string, FoodLabel[]>;
  /** `labelsByTerm` as radix trees, for prefix and edit-distance lookups. Most typos keep the initial. */
  treesByInitial: Map<string, SearchableMap<FoodLabel[]>>;
  /** Keyed by all terms of a label, joined with spaces. */
  foodsByPhrase: Map<string, Food>;
}

const FOODS_PER_SLICE = 50;

function createIndex(): FoodIndex {
  return { labelsByTerm: new Map(), treesByInitial: new Map(), foodsByPhrase: new Map() };
}

function addTerm({ labelsByTerm, treesByInitial }: FoodIndex, term: string): FoodLabel[] {
  const labels: FoodLabel[] = [];
  const tree = treesByInitial.get(term.charAt(0)) ?? new SearchableMap<FoodLabel[]>();
  treesByInitial.set(term.charAt(0), tree.set(term, labels));
  labelsByTerm.set(term, labels);
  return labels;
}

function addLabel(
  index: FoodIndex,
  food: Food,
  allTerms: string[],
  kind: Pick<FoodLabel, 'isName' | 'isDistinctAlias'>,
): void {
  const phrase = allTerms.join(' ');
  const existingFood = index.foodsByPhrase.get(phrase);
  if (existingFood === food) return;
  if (!existingFood || existingFood.commonness < food.commonness)
    index.foodsByPhrase.set(phrase, food);
  const terms = [...new Set(allTerms)].filter((term) => !STOP_WORDS.has(term));
  const label = { food, terms, ...kind };
  for (const term of terms) (index.labelsByTerm.get(term) ?? addTerm(index, term)).push(label);
}

function listRegionalNames({ name, group, aliases }: Food): string[] {
  if (group !== 'breadsAndGrains' && group !== 'soupsSaladsAndSandwiches') return [];
  return [name, ...aliases]
    .filter((text) => text.endsWith('roll'))
    .flatMap((text) => BREAD_ROLL_NAMES.map((rollName) => text.replace(/roll$/, rollName)));
}

function addFood(index: FoodIndex, food: Food): void {
  const nameTerms = listTerms(splitTokens(food.name));
  for (const text of [food.name, ...food.aliases, ...listRegionalNames(food)]) {
    const tokens = splitTokens(text);
    const writtenTerms = listTerms(tokens);
    const kind = {
      isName: text === food.name,
      isDistinctAlias: writtenTerms.some((term) => !nameTerms.includes(term)),
    };
    if (tokens.some(isSynonymStart))
      addLabel(index, food, listTerms(replaceSynonyms(tokens)), kind);
    // A partly typed synonym is not replaced, so it has to match the wording as written.
    addLabel(index, food, writtenTerms, kind);
  }
}

const catalogueIndex = createIndex();
const ownIndexes = new WeakMap<readonly Food[], FoodIndex>();
let unindexedFoods: Food[] | undefined;

/**
 * Indexes one small slice of the catalogue, and returns true once the index is complete. Calling
 * it while the UI is idle spares the first search that work.
 */
export function warmFoodIndex(): boolean {
  if (!unindexedFoods) {
    unindexedFoods = listFoods();
    return false;
  }
  for (const food of unindexedFoods.splice(0, FOODS_PER_SLICE)) addFood(catalogueIndex, food);
  return unindexedFoods.length === 0;
}

/** Returns complete indexes in order of precedence. That of `ownFoods` is cached by array identity. */
export function getFoodIndexes(ownFoods: readonly Food[] = []): FoodIndex[] {
  let isComplete = false;
  while (!isComplete) isComplete = warmFoodIndex();
  if (ownFoods.length === 0) return [catalogueIndex];
  let ownIndex = ownIndexes.get(ownFoods);
  if (!ownIndex) {
    ownIndex = createIndex();
    for (const food of ownFoods) addFood(ownIndex, food);
    ownIndexes.set(ownFoods, ownIndex);
  }
  return [ownIndex, catalogueIndex];
}

/** Returns each indexed term that starts with `prefix`, and its labels. */
export function listCompletions(
  prefix: string,
  indexes: readonly FoodIndex[],
): [term: string, labels: FoodLabel[]][] {
  return indexes.flatMap(({ treesByInitial }) => [
    ...(treesByInitial.get(prefix.charAt(0))?.atPrefix(prefix) ?? []),
  ]);
}

/** True when each of `terms` is, or starts, a term of `label`. */
export function hasEveryTerm(label: FoodLabel, terms: readonly string[]): boolean {
  return terms.every((term) => label.terms.some((labelTerm) => labelTerm.startsWith(term)));
}

/** Returns the food that has exactly `terms` as its name or as an alias. */
export function findFoodByTerms(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
): Food | undefined {
  const phrase = terms.join(' ');
  return indexes.find((index) => index.foodsByPhrase.has(phrase))?.foodsByPhrase.get(phrase);
}
