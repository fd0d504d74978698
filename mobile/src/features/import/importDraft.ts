import type {
  CsvDocument,
  ImportOptionName,
  ImportOptions,
  ImportRow,
  ReadResult,
} from '@cairnwell/core/csvImport';
import type { Timestamp } from '@cairnwell/core/time';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Beyond this many distinct status cells, an unmapped one sends its row to review instead. */
export const MAX_STATUS_COUNT = 20;

/** A picked file and the user's choices about it. It is held in memory only. */
export interface ImportDraft {
  fileName: string;
  /** Later dates are in the future. It is fixed, so that rows do not change during the review. */
  pickedAt: Timestamp;
  document: CsvDocument;
  options: ImportOptions;
  excludedDrugNames: readonly string[];
}

export function listUnansweredOptions(
  result: ReadResult,
  options: ImportOptions,
): ImportOptionName[] {
  return [...result.questions.keys()].filter((name) => {
    if (name === 'person') return !result.people.includes(options.person ?? '');
    if (name !== 'statuses') return !options[name]?.trim();
    return [...result.statuses.values()].slice(0, MAX_STATUS_COUNT).includes(undefined);
  });
}

/** Returns each medicine of `rows` once, in its first spelling. */
export function listDrugNames(rows: readonly ImportRow[]): string[] {
  const names = rows.flatMap((row) => (row.type === 'dose' ? row.drugName : []));
  return uniqBy(names, (name) => name.toLowerCase());
}

export function excludeDrugNames(
  rows: readonly ImportRow[],
  drugNames: readonly string[],
): ImportRow[] {
  const excludedNames = new Set(drugNames.map((name) => name.toLowerCase()));
  return rows.filter(
    (row) => row.type !== 'dose' || !excludedNames.has(row.drugName.toLowerCase()),
  );
}
