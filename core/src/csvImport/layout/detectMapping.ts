import { findIngredient } from '../cells/dose';
import { parseBoolean, parseInjectionSite, parseStatusWord } from '../cells/words';
import type { ColumnMapping, CsvLine, CsvSection } from '../types';
import { hasHeader, hasSamples, listColumns, listUnmappedColumns, type Column } from './columns';
import { detectDateColumns, detectTimeColumns, isDateColumn } from './detectTimeColumns';
import { detectValueColumns, hasDigit, isBinaryDigit } from './detectValueColumns';
import { isSynonym, type Concept } from './synonyms';

const isMark = (cell: string): boolean => parseBoolean(cell) !== undefined || /^x$/i.test(cell);
const isTextMark = (cell: string): boolean => isMark(cell) && !hasDigit(cell);

/** False when `label` has a word that may name another subject, as in "Exercise done?". */
export function isStatusLabel(label: string): boolean {
  return label.split(' ').every((word) => isSynonym(word, 'statusWord') || findIngredient(word));
}

/** True for marks that may be the status, under a header that does not say what they mean. */
function isUnexplainedMarkColumn(column: Column, doseLines: CsvLine[]): boolean {
  if (hasHeader(column, 'otherQuestion', 'symptom', 'otherMeasurement', 'notes')) return false;
  if (!column.samples.every(isBinaryDigit)) return hasSamples(column, isTextMark);
  return new Set(doseLines.map(({ cells }) => Number(cells[column.index]) === 1)).size > 1;
}

function isStatusColumn(column: Column): boolean {
  const hasTaken = column.samples.some((cell) => parseStatusWord(cell) === 'taken');
  if (hasTaken && hasSamples(column, parseStatusWord))
    return !hasHeader(column, 'notes', 'remarks');
  if (!isStatusLabel(column.label)) return false;
  if (!hasHeader(column, 'status', 'skipped')) return hasSamples(column, isTextMark);
  return hasSamples(column, (cell) => isMark(cell) || !hasDigit(cell));
}

function detectDoseDetails(columns: Column[], unitCells: readonly string[] = []): ColumnMapping {
  const notes = columns.filter((column) => hasHeader(column, 'notes'));
  const prose = columns.filter((item) => !hasHeader(item, 'symptom') && !hasSamples(item, isMark));
  const remarks = prose.find((column) => hasHeader(column, 'remarks'));
  const isTablet = (text: string): boolean => isSynonym(text, 'tablet');
  const isTabletCount = (column: Column): boolean =>
    hasHeader(column, 'count') &&
    hasSamples(column, (cell) => /^\d(\D|$)/.test(cell)) &&
    [column.label, ...column.samples, ...unitCells].some(isTablet);
  const isSite = (column: Column): boolean =>
    hasHeader(column, 'site') || hasSamples(column, parseInjectionSite);
  return {
    tabletCount: columns.find(isTabletCount)?.index,
    site: columns.find((column) => isSite(column) && !notes.includes(column))?.index,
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
  const doseIndex = mapping.dose ?? mapping.drugName ?? mapping.type;
  if (doseIndex !== undefined) {
    const doseLines = section.lines.filter(({ cells }) => cells[doseIndex]);
    const marks = listUnused().find((column) => isUnexplainedMarkColumn(column, doseLines));
    // A report may put a dose's status where a measurement has its value.
    const candidates = listUnused().concat(columns[mapping.value ?? -1] ?? []);
    Object.assign(mapping, detectDoseDetails(listUnused(), columns[mapping.unit ?? -1]?.samples));
    mapping.status = (candidates.find(isStatusColumn) ?? marks)?.index;
  }
  const nonPersonPattern = mapping.drugName === undefined ? /product|item/ : /product|item|nick/;
  const names = listByHeader('name').filter(({ samples }) => !samples.some(hasDigit));
  mapping.person ??= names.find(({ label }) => !nonPersonPattern.test(label))?.index;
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
