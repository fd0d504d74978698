import { listFoods } from './foods';
import {
  isSynonymStart,
  listJoinedForms,
  listTerms,
  replaceSynonyms,
  splitTokens,
  type Token,
} from './tokens';
import type { Food } from './types';
import { getConsonantMask } from './typoCost';
import {
  BREAD_ROLL_NAMES,
  DESCRIPTORS,
  NON_FOOD_WORDS,
  splitList,
  STOP_WORDS,
  SYNONYMS,
} from './vocabulary';

/** One name or alias of a food. */
export interface FoodLabel {
  food: Food;
  /** Without stop words. */
  terms: readonly string[];
  isName: boolean;
  /** Has a term that the food's name lacks: "champ" for mashed potato. */
  isDistinctAlias: boolean;
}

/** A word or a whole label that a typo can stand for. */
interface Spelling {
  /** Without spaces. */
  text: string;
  consonantMask: number;
  tokens: readonly Token[];
  /** Added to the cost of a typo, since a word that resembles a rare one is often another word. */
  rarityCost: number;
}

type TermEntry = [term: string, labels: FoodLabel[]];

export interface FoodIndex {
  labelsByTerm: Map<string, FoodLabel[]>;
  /** The entries of `labelsByTerm`, for prefix lookups. */
  entriesByInitial: Map<string, TermEntry[]>;
  /** Keyed by all terms of a label, joined with spaces. */
  foodsByPhrase: Map<string, Food>;
  spellingsByText: Map<string, Spelling>;
  /** Keyed by `listBucketKeys`. */
  spellingBuckets: Map<number, Spelling[]>;
}

const FOODS_PER_SLICE = 50;
const RARITY_COSTS = { commonnessStep: 0.05, distinctAlias: 0.15, partialLabel: 0.4 };

function createIndex(): FoodIndex {
  return {
    labelsByTerm: new Map(),
    entriesByInitial: new Map(),
    foodsByPhrase: new Map(),
    spellingsByText: new Map(),
    spellingBuckets: new Map(),
  };
}

function addToBucket<Key, Item>(buckets: Map<Key, Item[]>, key: Key, item: Item): void {
  if (!buckets.get(key)?.push(item)) buckets.set(key, [item]);
}

function addTerm({ labelsByTerm, entriesByInitial }: FoodIndex, term: string): FoodLabel[] {
  const labels: FoodLabel[] = [];
  addToBucket(entriesByInitial, term.charAt(0), [term, labels]);
  labelsByTerm.set(term, labels);
  return labels;
}

/** Keys a text's length with its first letter and with its last, since a typo spares one of them. */
export function listBucketKeys(text: string, length = text.length): number[] {
  return [(length << 16) + text.charCodeAt(0), -(length << 16) - text.charCodeAt(text.length - 1)];
}

/** Adds the phrase `tokens` and each of its words. Of those spelt alike, the commonest stays. */
function addSpelling(index: FoodIndex, tokens: readonly Token[], rarityCost: number): void {
  const { spellingsByText, spellingBuckets } = index;
  for (const text of listJoinedForms(tokens)) {
    const knownSpelling = spellingsByText.get(text);
    if (!knownSpelling) {
      const spelling = { text, consonantMask: getConsonantMask(text), tokens, rarityCost };
      spellingsByText.set(text, spelling);
      for (const key of listBucketKeys(text)) addToBucket(spellingBuckets, key, spelling);
    } else if (rarityCost < knownSpelling.rarityCost)
      Object.assign(knownSpelling, { tokens, rarityCost });
  }
  const wordCost = rarityCost + RARITY_COSTS.partialLabel;
  for (const token of tokens)
    if (wordCost < (spellingsByText.get(token.word)?.rarityCost ?? Infinity))
      addSpelling(index, [token], wordCost);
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
    const rarityCost =
      RARITY_COSTS.commonnessStep * (5 - food.commonness) +
      (kind.isDistinctAlias ? RARITY_COSTS.distinctAlias : 0);
    addSpelling(index, tokens, rarityCost);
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
    for (const text of [
      ...STOP_WORDS,
      ...NON_FOOD_WORDS,
      ...DESCRIPTORS,
      ...Object.values(SYNONYMS).flatMap(splitList),
    ])
      addSpelling(catalogueIndex, splitTokens(text), RARITY_COSTS.distinctAlias);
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
export function listCompletions(prefix: string, indexes: readonly FoodIndex[]): TermEntry[] {
  return indexes.flatMap(
    (index) =>
      index.entriesByInitial
        .get(prefix.charAt(0))
        ?.filter((entry) => entry[0].startsWith(prefix)) ?? [],
  );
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
