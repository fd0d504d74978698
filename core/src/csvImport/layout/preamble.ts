import { isSameMedicine } from '../../medication';
import { listKnownMedicines } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import type { SourceWeightUnit } from '../types';

/** Reads "Units: kg", "weights in lbs" or "Weight log (kg)", but not the unit of a goal. */
export function findPreambleWeightUnit(preamble: readonly string[]): SourceWeightUnit | undefined {
  return preamble
    .filter((text) => !/goal|target/i.test(text))
    .map((text) => findWeightUnit(/(?:units?\b|\bin\b|\(|weights?\b)\D*/i.exec(text)?.[0] ?? ''))
    .find(Boolean);
}

/** Reads "My Mounjaro diary". A line that names two medicines says nothing. */
export function findPreambleDrugName(preamble: readonly string[]): string | undefined {
  const [name, ...others] = preamble.map(listKnownMedicines).find((names) => names[0]) ?? [];
  return name && others.every((other) => isSameMedicine(other, name)) ? name : undefined;
}
