import { MAX_DOSE_MG, MEASUREMENT_RANGES } from '../../entities';
import { UK_MEDICINES } from '../../medication';
import { DAY_MS } from '../../time';
import { parseDate, resolveDate } from '../cells/date';
import { findDoseUnit, findGenericName, MICROGRAMS_PER_MG, parseDoseAmount } from '../cells/dose';
import { convertWeightCell, findWeightUnit, parseWeightCell } from '../cells/weight';
import type { ColumnRole, CsvTable } from '../types';
import { hasHeader, isConstant, isCounter, listColumns, type Column } from './columns';
import { isDateColumn } from './detectTimeColumns';
import { findPoundsColumn, hasBodyWeights } from './detectWeightColumns';
import { isUnrelatedLabel } from './synonyms';

const MAX_SAMPLE_LINE_COUNT = 100;
/** Covers the rounding of the same weight in another unit. */
const WEIGHT_TOLERANCE_KG = 0.5;
/** Above this ratio, a number whose header does not say "weight" is another quantity. */
const MAX_WEIGHT_RATIO = 1.2;
/** The limit under a weight header, or beside a constant that may be a start weight. */
const MAX_RELAXED_WEIGHT_RATIO = 2;

/** `otherColumn` is unmapped and could supply `quantity` in place of `mappedColumn`. */
export interface ColumnAmbiguity {
  role: ColumnRole;
  quantity: 'date' | 'weight' | 'dose';
  mappedColumn: Column;
  otherColumn: Column;
}

/** The samples of both columns come from the same lines, in the same order. */
type ColumnPredicate = (mapped: Column, other: Column) => boolean;

/**
 * Each argument lists every possible value of each line's cell. True when at least half of the
 * lines have a value in both, and on one of them all values differ by more than `tolerance`.
 */
function hasDifferentValues(mapped: number[][], other: number[][], tolerance: number): boolean {
  const distances = mapped
    .map((values, index) =>
      Math.min(
        ...values.flatMap((value) =>
          (other[index] ?? []).map((otherValue) => Math.abs(value - otherValue)),
        ),
      ),
    )
    .filter(Number.isFinite);
  return distances.length * 2 >= mapped.length && Math.max(...distances) > tolerance;
}

function listPossibleDatesMs({ samples }: Column): number[][] {
  return samples.map(parseDate).map((parts) =>
    (['dayFirst', 'monthFirst'] as const).flatMap((dateOrder) => {
      const date = parts && resolveDate(parts, dateOrder);
      return date ? Date.parse(date) : [];
    }),
  );
}

function listPossibleWeightsKg({ samples, label }: Column): number[][] {
  const { min, max } = MEASUREMENT_RANGES.weight;
  const headerUnit = findWeightUnit(label);
  return samples.map(parseWeightCell).map((cell) =>
    (['kg', 'g', 'lb', 'st', 'stLb'] as const)
      .filter((unit) => unit.startsWith(cell?.unit ?? headerUnit ?? ''))
      .map((unit) => (cell && convertWeightCell(cell, unit)) ?? 0)
      .filter((weightKg) => weightKg >= min && weightKg <= max),
  );
}

function listPossibleDosesMg({ samples, label }: Column): number[][] {
  const headerUnit = findDoseUnit(label);
  return samples.map(parseDoseAmount).map((dose) => {
    const unit = dose?.unit ?? headerUnit;
    if (!dose || unit === 'unknown') return [];
    const doseMg = unit === 'mcg' ? dose.amount / MICROGRAMS_PER_MG : dose.amount;
    return doseMg > 0 && doseMg <= MAX_DOSE_MG ? [doseMg] : [];
  });
}

const isAlternativeDate: ColumnPredicate = (mapped, other) => {
  if (!isDateColumn(other) || hasHeader(other, 'metadataDate')) return false;
  // One instant can fall on adjacent dates in two time zones.
  const hasTimeZone = [mapped, other].some(
    ({ label, samples }) =>
      /\b(utc|gmt)\b/.test(label) ||
      samples.some((cell) => typeof parseDate(cell)?.clockTime?.utcOffsetMinutes === 'number'),
  );
  const toleranceMs = hasTimeZone ? DAY_MS : 0;
  return hasDifferentValues(listPossibleDatesMs(mapped), listPossibleDatesMs(other), toleranceMs);
};

const isAlternativeWeight: ColumnPredicate = (mapped, other) => {
  const mappedWeightsKg = listPossibleWeightsKg(mapped);
  const hasWeightHeader = hasHeader(other, 'weight');
  const isLabelled =
    hasWeightHeader || findWeightUnit(other.label) !== undefined || hasBodyWeights(other);
  const maxRatio =
    hasWeightHeader || isConstant(mapped) ? MAX_RELAXED_WEIGHT_RATIO : MAX_WEIGHT_RATIO;
  const isSimilar = (first: number, second: number): boolean =>
    Math.max(first / second, second / first) <= maxRatio;
  const otherWeightsKg = listPossibleWeightsKg(other).map((weightsKg, index) => {
    const parseAmount = ({ samples }: Column): number => Number.parseFloat(samples[index] ?? '');
    // Most numbers are a weight in some unit, so a bare one is compared as it is written.
    const isPlausible = isLabelled
      ? weightsKg.some((kg) => mappedWeightsKg[index]?.some((mappedKg) => isSimilar(kg, mappedKg)))
      : isSimilar(parseAmount(mapped), parseAmount(other));
    return isPlausible ? weightsKg : [];
  });
  return hasDifferentValues(mappedWeightsKg, otherWeightsKg, WEIGHT_TOLERANCE_KG);
};

function listMedicinesWithStrengths(dosesMg: number[][]): typeof UK_MEDICINES {
  return UK_MEDICINES.filter(({ strengthsMg }) =>
    dosesMg.flat().every((doseMg) => strengthsMg.includes(doseMg)),
  );
}

const isAlternativeDose: ColumnPredicate = (mapped, other) => {
  if (hasHeader(other, 'nutrient', 'takenCount') || findGenericName(other.header)) return false;
  const mappedDosesMg = listPossibleDosesMg(mapped);
  const otherDosesMg = listPossibleDosesMg(other);
  const mappedMedicines = listMedicinesWithStrengths(mappedDosesMg);
  const isPlausible =
    (hasHeader(other, 'dose') && hasHeader(other, 'doseAmount') && !isCounter(other)) ||
    [other.label, ...other.samples].some(findDoseUnit) ||
    // Bare numbers may be ratings, unless all are strengths of a medicine that the file may hold.
    listMedicinesWithStrengths(otherDosesMg).some(
      (medicine) => mappedMedicines.length === 0 || mappedMedicines.includes(medicine),
    );
  return isPlausible && hasDifferentValues(mappedDosesMg, otherDosesMg, 0);
};

const ROLE_CHECKS = [
  { role: 'date', quantity: 'date', isAlternative: isAlternativeDate },
  { role: 'weightDate', quantity: 'date', isAlternative: isAlternativeDate },
  { role: 'weight', quantity: 'weight', isAlternative: isAlternativeWeight },
  { role: 'dose', quantity: 'dose', isAlternative: isAlternativeDose },
  { role: 'value', quantity: 'weight', isAlternative: isAlternativeWeight },
  { role: 'value', quantity: 'dose', isAlternative: isAlternativeDose },
] as const;

/** Returns the cells of evenly spaced lines on which the column `columnIndex` is filled. */
function sampleLines({ lines }: CsvTable, columnIndex: number): (readonly string[])[] {
  const filledLines = lines.filter(({ cells }) => cells[columnIndex]);
  const stride = Math.ceil(filledLines.length / MAX_SAMPLE_LINE_COUNT);
  return filledLines.filter((_, index) => index % stride === 0).map(({ cells }) => cells);
}

/** Returns `column` with its cells in `lines` as samples, joined to those of its `pounds` column. */
function resampleColumn(column: Column, lines: (readonly string[])[], pounds?: Column): Column {
  const samples = lines.map((cells) => {
    const cell = cells[column.index] ?? '';
    return pounds ? `${Number.parseFloat(cell)} st ${cells[pounds.index] || 0}` : cell;
  });
  return { ...column, samples };
}

/**
 * Returns, for each date, weight and dose role of `table`, the leftmost unmapped column whose
 * cells fit the role and differ from the mapped ones. `tables` are all the tables of the document.
 */
export function findColumnAmbiguities(
  table: CsvTable,
  tables: readonly CsvTable[],
): ColumnAmbiguity[] {
  const columns = listColumns(table);
  // The series of one section share its `headers`. A scheduled date is read only as a fallback.
  const mappedIndices = tables
    .filter(({ headers }) => headers === table.headers)
    .flatMap(({ mapping }) => Object.values({ ...mapping, scheduledDate: undefined }));
  const candidates = columns.filter(
    (column) =>
      !mappedIndices.includes(column.index) &&
      !isUnrelatedLabel(column.label) &&
      !hasHeader(column, 'notes', 'scheduled', 'otherQuantity'),
  );

  const { dose, value, drugName } = table.mapping;
  // Without a column of amounts, the dose is the strength in the medicine column.
  const mapping = { ...table.mapping, dose: dose ?? (value === undefined ? drugName : undefined) };

  return ROLE_CHECKS.flatMap(({ role, quantity, isAlternative }) => {
    const mappedColumn = columns[mapping[role] ?? -1];
    if (!mappedColumn) return [];
    const lines = sampleLines(table, mappedColumn.index);
    const findPounds = (column: Column): Column | undefined =>
      quantity === 'weight' ? findPoundsColumn(columns, column) : undefined;
    const otherColumn = candidates.find((column) => {
      const sharedLines = lines.filter((cells) => /\d/.test(cells[column.index] ?? ''));
      const mapped = resampleColumn(mappedColumn, sharedLines, findPounds(mappedColumn));
      const other = resampleColumn(column, sharedLines, findPounds(column));
      // A dose stays the same for weeks, whereas a constant date or weight is no series.
      const isFilledDown = quantity !== 'dose' && isConstant(other) && !isConstant(mapped);
      return !isFilledDown && isAlternative(mapped, other);
    });
    return otherColumn ? { role, quantity, mappedColumn, otherColumn } : [];
  });
}
