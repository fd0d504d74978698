import { findIngredient } from '../cells/dose';
import { parseBoolean, parseInjectionSite, parseStatusWord } from '../cells/words';
import type { ColumnMapping, CsvSection } from '../types';
import { hasHeader, hasSamples, listColumns, listUnmappedColumns, type Column } from './columns';
import { detectDateColumns, detectTimeColumns, isDateColumn } from './detectTimeColumns';
import { detectValueColumns } from './detectValueColumns';
import { isSynonym, type Concept } from './synonyms';

const isMark = (cell: string): boolean => parseBoolean(cell) !== undefined || /^x$/i.test(cell);

/** False when `label` has a word that may name another subject, as in "Exercise done?". */
export function isStatusLabel(label: string): boolean {
  return label.split(' ').every((word) => isSynonym(word, 'statusWord') || findIngredient(word));
}

/** True for marks that may be the status, under a header that does not say what they mean. */
function isUnexplainedMarkColumn(column: Column): boolean {
  if (hasHeader(column, 'otherQuestion', 'symptom', 'otherMeasurement', 'notes')) return false;
  const isBinary = [...new Set(column.samples)].sort().join() === '0,1';
  return isBinary || hasSamples(column, (cell) => isMark(cell) && !/\d/.test(cell));
}

function isStatusColumn(column: Column): boolean {
  const hasTaken = column.samples.some((cell) => parseStatusWord(cell) === 'taken');
  if (hasTaken && hasSamples(column, parseStatusWord))
    return !hasHeader(column, 'notes', 'remarks');
  if (!isStatusLabel(column.label)) return false;
  return hasHeader(column, 'status', 'skipped')
    ? hasSamples(column, (cell) => isMark(cell) || !/\d/.test(cell))
    : hasSamples(column, (cell) => isMark(cell) && !/\d/.test(cell));
}

function detectDoseDetails(columns: Column[], value?: Column, unit?: Column): ColumnMapping {
  const notes = columns.filter((column) => hasHeader(column, 'notes'));
  const prose = columns.filter((item) => !hasHeader(item, 'symptom') && !hasSamples(item, isMark));
  const remarks = prose.find((column) => hasHeader(column, 'remarks'));
  const isTabletCount = (column: Column): boolean =>
    hasHeader(column, 'count') &&
    hasSamples(column, (cell) => /^\d(\D|$)/.test(cell)) &&
    [column.label, ...column.samples, ...(unit?.samples ?? [])].some((text) =>
      isSynonym(text, 'tablet'),
    );
  const isSite = (column: Column): boolean =>
    !notes.includes(column) &&
    (hasHeader(column, 'site') || hasSamples(column, parseInjectionSite));
  // A report may put a dose's status where a measurement has its value.
  const status = (value ? [...columns, value] : columns).find(isStatusColumn);
  return {
    status: (status ?? columns.find(isUnexplainedMarkColumn))?.index,
    tabletCount: columns.find(isTabletCount)?.index,
    site: columns.find(isSite)?.index,
    notes: (notes.find((column) => hasHeader(column, 'doseEvent')) ?? notes[0] ?? remarks)?.index,
  };
}

/** Proposes a role for each column from its header and its cells. */
export function detectMapping(section: CsvSection): ColumnMapping {
  const columns = listColumns(section);
  const valueColumns = listUnmappedColumns(columns).filter((column) => !isDateColumn(column));
  const mapping = detectValueColumns(valueColumns, section.lines);
  const listUnused = (): Column[] => listUnmappedColumns(columns, mapping);
  const listByHeader = (concept: Concept): Column[] =>
    listUnused().filter((column) => hasHeader(column, concept));

  Object.assign(mapping, detectDateColumns(listUnused(), mapping));
  Object.assign(mapping, detectTimeColumns(listUnused(), mapping, section.lines));
  for (const role of ['deleted', 'person', 'waist'] as const)
    mapping[role] = listByHeader(role)[0]?.index;
  if ((mapping.dose ?? mapping.drugName ?? mapping.type) !== undefined) {
    const [value, unit] = [columns[mapping.value ?? -1], columns[mapping.unit ?? -1]];
    Object.assign(mapping, detectDoseDetails(listUnused(), value, unit));
  }
  const nonPersonPattern = mapping.drugName === undefined ? /product|item/ : /product|item|nick/;
  mapping.person ??= listByHeader('name').find(
    (column) => !nonPersonPattern.test(column.label) && !/\d/.test(column.samples.join()),
  )?.index;
  // A bare "Fat" is body fat beside other figures of a scale, and otherwise a nutrient.
  const isScale = columns.some(({ label }) => /bmi|muscle/.test(label));
  const bareFat = columns.filter(({ label }) => isScale && label === 'fat');
  const fat = [...listByHeader('bodyFat'), ...bareFat];
  const fatMass = fat.find(({ label }) => /\b(kg|lbs?)\b/.test(label));
  mapping.bodyFat = (fat.find(({ label }) => !label.includes('mass')) ?? fatMass)?.index;
  return { ...mapping, symptoms: listByHeader('symptom').map(({ index }) => index) };
}

/** Returns what `mapping` lacks before any row can be read. */
export function findMissingRole(mapping: ColumnMapping): 'date' | 'value' | null {
  const { date, value, weight, dose, drugName, bodyFat, waist, symptoms = [] } = mapping;
  if (date === undefined) return 'date';
  const index = value ?? weight ?? dose ?? drugName ?? bodyFat ?? waist ?? symptoms[0];
  return index === undefined ? 'value' : null;
}
