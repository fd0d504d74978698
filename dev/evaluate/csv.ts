import { readFileSync } from 'node:fs';
import { parseDocument, readRows, type ImportRow } from '@cairnwell/core/csvImport';
import { roundTo } from '@cairnwell/core/numbers';
import { toLocalDate, toLocalTime } from '@cairnwell/core/time';
import * as z from 'zod';

const inputSchema = z.object({
  path: z.string(),
  options: z
    .object({
      dateOrder: z.enum(['dayFirst', 'monthFirst']),
      weightUnit: z.enum(['kg', 'lb', 'st', 'stLb', 'g']),
      drugName: z.string(),
      person: z.string(),
    })
    .partial()
    .default({}),
});

function serializeRow(row: ImportRow): object {
  const localDate = toLocalDate(row.timestamp);
  return {
    type: row.type,
    ...(row.hasTime
      ? { localDateTime: `${localDate}T${toLocalTime(row.timestamp)}` }
      : { localDate }),
    ...(row.type === 'weight'
      ? { weightKg: roundTo(row.weightKg, 2) }
      : { drugName: row.drugName, doseMg: row.doseMg, status: row.status }),
  };
}

export function evaluateCase(input: unknown): object {
  const { path, options } = inputSchema.parse(input);
  const document = parseDocument(path, readFileSync(path, 'utf8'));
  if ('code' in document)
    return { fileProblem: document, requiredOptions: [], rows: [], errors: [] };
  const { rows, errors } = readRows(document, options, Date.now());
  return {
    requiredOptions: [...readRows(document, {}, Date.now()).questions.keys()],
    rows: rows.map(serializeRow),
    errors: errors.map(({ lineNumber, code }) => ({ lineNumber, code })),
  };
}
