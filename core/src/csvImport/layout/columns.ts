import { DOSE_SEPARATOR } from '../cells/dose';
import type { ColumnMapping, CsvSection } from '../types';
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

export function listColumns({ headers, lines }: CsvSection): Column[] {
  const samplesByIndex = headers.map((): string[] => []);
  for (const { cells } of lines) {
    cells.forEach((cell, index) => {
      const samples = (samplesByIndex[index] ??= []);
      if (cell && samples.length < MAX_SAMPLE_COUNT)
        samples.push(cell.split(DOSE_SEPARATOR, 1).join().trim());
    });
  }
  return samplesByIndex.map((samples, index) => {
    const header = headers[index] ?? '';
    return { index, header, label: normalizeLabel(header), samples };
  });
}

/** Returns those of `columns` that hold data and have no role in any of `mappings`. */
export function listUnmappedColumns(columns: Column[], ...mappings: ColumnMapping[]): Column[] {
  const indices = new Set(mappings.flatMap((mapping) => Object.values(mapping).flat()));
  return columns.filter(({ index, samples }) => samples.length > 0 && !indices.has(index));
}

/** True when at least half of the column's samples satisfy `predicate`. */
export function hasSamples({ samples }: Column, predicate: (cell: string) => unknown): boolean {
  return samples.filter((cell) => predicate(cell)).length * 2 >= Math.max(samples.length, 1);
}

export function hasHeader({ label }: Column, ...concepts: Concept[]): boolean {
  return concepts.some((concept) => isSynonym(label, concept));
}

/** True for a row, week or injection number, which may have gaps or restart with each pen. */
export function isCounter({ samples }: Column): boolean {
  const increments = samples.filter((cell, index) => +cell === Number(samples[index - 1]) + 1);
  return (
    samples.length >= (samples[0] === '1' ? 2 : 3) &&
    samples.every((cell, index) => /^\d+(\.0)?$/.test(cell) && cell !== samples[index - 1]) &&
    increments.length >= (samples.length - 1) * MIN_COUNTER_INCREMENT_RATIO
  );
}

/** True for a figure that is filled down, such as a start date or a start weight. */
export function isConstant({ samples }: Column): boolean {
  return samples.length > 1 && samples.every((cell) => cell === samples[0]);
}
