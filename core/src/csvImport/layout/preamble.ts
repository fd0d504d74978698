import { isSameMedicine } from '../../medication';
import { cleanDrugName, listKnownMedicines } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import type { SourceWeightUnit } from '../types';

/** Reads "Units: kg", "weights in lbs" or "Weight log (kg)", but not the unit of a goal. */
export function findPreambleWeightUnit(preamble: readonly string[]): SourceWeightUnit | undefined {
  return preamble
    .filter((text) => !/goal|target/i.test(text))
    .map((text) =>
      findWeightUnit(
        /(?:\bunits?\b|\bin\b|\(|weights?\b)\D*/i.exec(text.replace(/_/g, ' '))?.[0] ?? '',
      ),
    )
    .find(Boolean);
}

/** Reads "Medication: Mounjaro" or "My Mounjaro diary". A line that names two medicines says nothing. */
export function findPreambleDrugName(preamble: readonly string[]): string | undefined {
  for (const text of preamble) {
    const [knownName, ...otherNames] = listKnownMedicines(text);
    if (knownName) {
      return otherNames.every((name) => isSameMedicine(name, knownName)) ? knownName : undefined;
    }
    const statedName = /^#? ?(?:medication|medicine|drug)(?: name)?[:=]+ ?([^:]+)$/i.exec(
      text,
    )?.[1];
    if (statedName) return cleanDrugName(statedName);
  }
  return undefined;
}
