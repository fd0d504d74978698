import { readFileSync } from 'node:fs';
import {
  findReviewReasons,
  parseDocument,
  readRows,
  type ImportRow,
  type ReviewReason,
  type RowError,
} from '@cairnwell/core/csvImport';
import { roundTo } from '@cairnwell/core/numbers';
import { toLocalDate, toLocalTime } from '@cairnwell/core/time';
import * as z from 'zod';

const inputSchema = z.object({
  path: z.string(),
  options: z
    .object({
      dateOrder: z.enum(['dayFirst', 'monthFirst']),
      weightUnit: z.enum(['kg', 'lb', 'st', 'stLb', 'g']),
      waistUnit: z.enum(['cm', 'in']),
      drugName: z.string(),
      person: z.string(),
      firstYear: z.coerce.string(),
      statuses: z
        .record(z.string(), z.enum(['taken', 'skipped', 'noDose']))
        .transform((meanings) => new Map(Object.entries(meanings))),
    })
    .partial()
    .default({}),
});

function isDoseOrWeight({ type }: ImportRow | RowError): boolean {
  return type === 'dose' || type === 'weight';
}

function serializeValue(row: ImportRow): object {
  if (row.type === 'symptom') return { name: row.name, severity: row.severity, note: row.note };
  if (row.type !== 'dose')
    return { [row.type === 'weight' ? 'weightKg' : 'value']: roundTo(row.value, 2) };
  const { drugName, doseMg, status, injectionSite, note } = row;
  return { drugName, doseMg, status, injectionSite, note };
}

function serializeRow(row: ImportRow, reviewReason: ReviewReason | undefined): object {
  const localDate = toLocalDate(row.timestamp);
  return {
    type: row.type,
    ...(row.hasTime
      ? { localDateTime: `${localDate}T${toLocalTime(row.timestamp)}` }
      : { localDate }),
    ...serializeValue(row),
    needsReview: reviewReason !== undefined,
    reviewReason,
  };
}

/** The entries of a line share its date, so a date error is listed once for the line. */
function serializeErrors(errors: readonly RowError[]): object[] {
  return errors
    .filter(({ field, lineNumber, code }, index) => {
      const previous = errors[index - 1];
      return field !== 'date' || previous?.lineNumber !== lineNumber || previous.code !== code;
    })
    .map(({ lineNumber, code }) => ({ lineNumber, code }));
}

/** `requiredOptions`, `rows` and `errors` cover doses and weights, and `other` the rest. */
export function evaluateCase(input: unknown): object {
  const { path, options } = inputSchema.parse(input);
  const document = parseDocument(path, readFileSync(path, 'utf8'));
  if ('code' in document)
    return { fileProblem: document, requiredOptions: [], rows: [], errors: [] };
  const result = readRows(document, options, Date.now());
  const { rows, errors, hasTooManyEntries } = result;
  if (hasTooManyEntries)
    return { fileProblem: { code: 'too_many_entries' }, requiredOptions: [], rows: [], errors: [] };
  const reasons = findReviewReasons(result);
  const optionNames = [...readRows(document, {}, Date.now()).questions.keys()];
  const serializePart = (isMain: boolean): object => ({
    requiredOptions: optionNames.filter((name) => (name !== 'waistUnit') === isMain),
    rows: rows
      .filter((row) => isDoseOrWeight(row) === isMain)
      .map((row) => serializeRow(row, reasons.get(row))),
    errors: serializeErrors(errors.filter((error) => isDoseOrWeight(error) === isMain)),
  });
  return { ...serializePart(true), other: serializePart(false) };
}
