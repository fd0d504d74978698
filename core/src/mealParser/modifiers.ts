import { findFoodById } from '../catalogue';
import { createToken, extractTerms, type Token } from '../catalogue/tokens';
import type { Clause } from './clauses';
import type { Segment } from './segments';

function createModifierClause(tokens: Token[]): Clause {
  return {
    link: 'with',
    quantity: {},
    nameTokens: tokens,
    unknownTokens: [],
    textBefore: '',
    start: tokens[0]?.start ?? 0,
    end: tokens.at(-1)?.end ?? 0,
  };
}

function listFoodTerms({ food }: Clause): string[] {
  return food ? [food.name, ...food.aliases].flatMap(extractTerms) : [];
}

/** Adds the butter of "a buttered roll", unless the food includes it. */
export function separateButter(clause: Clause): Clause[] {
  const token = clause.nameTokens.find(({ word }) => word === 'buttered');
  if (!token || !clause.food || /butter|sandwich/i.test(clause.food.name)) return [clause];
  const butterClause = createModifierClause([createToken('butter', token.start, token.end)]);
  return [clause, { ...butterClause, food: findFoodById('butter') }];
}

/** An unknown word before a food may be a brand or another food, so the user resolves it. */
export function separateUnknownWords(clause: Clause): Clause[] {
  if (!clause.food || clause.unknownTokens.length === 0) return [clause];
  const foodTerms = listFoodTerms(clause);
  const tokens = clause.unknownTokens.filter(({ term }) => !foodTerms.includes(term));
  return tokens.length > 0 ? [createModifierClause(tokens), clause] : [clause];
}

/** Returns a clause for each content segment outside `clauses`, whichever rule discarded it. */
export function listExcludedClauses(segments: readonly Segment[], clauses: Clause[]): Clause[] {
  return segments
    .filter(({ kind, isContent }) => kind === 'food' || kind === 'unknown' || isContent)
    .map((segment) => ({
      ...createModifierClause(segment.tokens),
      food: segment.kind === 'food' ? segment.food : undefined,
    }))
    .filter(({ start, end }) => !clauses.some((other) => other.start <= start && end <= other.end));
}
