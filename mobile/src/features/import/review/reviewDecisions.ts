import type { RowCorrection } from '@cairnwell/core/csvImport';

/** What the user has decided in the review, by row key. */
export interface ReviewDecisions {
  selections: ReadonlyMap<string, boolean>;
  corrections: ReadonlyMap<string, RowCorrection>;
}

export const NO_DECISIONS: ReviewDecisions = { selections: new Map(), corrections: new Map() };

export function selectRows(
  decisions: ReviewDecisions,
  keys: readonly string[],
  isSelected: boolean,
): ReviewDecisions {
  const changes = keys.map((key) => [key, isSelected] as const);
  return { ...decisions, selections: new Map([...decisions.selections, ...changes]) };
}

/** Clears the row's selection, so that it is imported unless the correction makes it a match. */
export function correctRow(
  decisions: ReviewDecisions,
  key: string,
  correction: RowCorrection,
): ReviewDecisions {
  const selections = new Map(decisions.selections);
  selections.delete(key);
  const mergedCorrection = { ...decisions.corrections.get(key), ...correction };
  return { selections, corrections: new Map(decisions.corrections).set(key, mergedCorrection) };
}
