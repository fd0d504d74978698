import { DOSE_SEPARATOR } from '../cells/dose';
import type { CsvSection } from '../types';
import { isSynonym, normalizeLabel, type Concept } from './synonyms';

const MAX_SAMPLE_COUNT = 60;
const MIN_COUNTER_INCREMENT_RATIO = 0.6;

export interface Column {
  index: number;
  header: string;
  /** The normalised header. */
  label: string;
  /** The first non-empty cells. */
  samples: readonly string[];
}

export function countColumns({ headers, lines }: Omit<CsvSection, 'preamble'>): number {
  return lines.reduce((count, { cells }) => Math.max(count, cells.length), headers.length);
}

export function listColumns(section: CsvSection): Column[] {
  const samples = Array.from({ length: countColumns(section) }, (): string[] => []);
  for (const { cells } of section.lines) {
    cells.forEach((cell, index) => {
      const columnSamples = samples[index];
      if (cell && columnSamples && columnSamples.length < MAX_SAMPLE_COUNT) {
        columnSamples.push(cell.split(DOSE_SEPARATOR, 1).join().trim());
      }
    });
  }
  return samples.map((columnSamples, index) => {
    const header = section.headers[index] ?? '';
    return { index, header, label: normalizeLabel(header), samples: columnSamples };
  });
}

/** True when at least half of the column's samples satisfy `predicate`. */
export function hasMatchingSamples(
  { samples }: Column,
  predicate: (cell: string) => unknown,
): boolean {
  return (
    samples.length > 0 && samples.filter((cell) => predicate(cell)).length * 2 >= samples.length
  );
}

export function hasHeader({ label }: Column, ...concepts: Concept[]): boolean {
  return concepts.some((concept) => isSynonym(label, concept));
}

/** True for a row, week or injection number, which may have gaps or restart with each pen. */
export function isCounter({ samples }: Column): boolean {
  const incrementCount = samples.filter(
    (cell, index) => Number(cell) === Number(samples[index - 1]) + 1,
  ).length;
  return (
    samples.length >= (samples[0] === '1' ? 2 : 3) &&
    samples.every((cell, index) => /^\d+(\.0)?$/.test(cell) && cell !== samples[index - 1]) &&
    incrementCount >= (samples.length - 1) * MIN_COUNTER_INCREMENT_RATIO
  );
}

/** True for a figure that is filled down, such as a start date or a start weight. */
export function isConstant({ samples }: Column): boolean {
  return samples.length > 1 && samples.every((cell) => cell === samples[0]);
}

/** Returns the leftmost of the columns with the highest score. */
export function findBestColumn(
  columns: readonly Column[],
  getScore: (column: Column) => number,
): Column | undefined {
  const scores = columns.map(getScore);
  return columns[scores.indexOf(Math.max(...scores))];
}
