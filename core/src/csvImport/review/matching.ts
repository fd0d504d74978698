import { memoize } from 'es-toolkit/function/memoize';
import type { CustomSymptom, DoseEntry, SymptomEntry, WeightReading } from '../../entities';
import { isSameMedicine } from '../../medication';
import { HOUR_MS } from '../../time';
import { findIngredient } from '../cells/dose';
import { getDayNumber } from '../rows/readTime';
import type { RowTime, RowValue } from '../types';

/** In the storage unit. The addend absorbs binary rounding, as in 90.2 - 90.1. */
const VALUE_TOLERANCE = 0.1 + 1e-9;
/** Exceeds the number of value buckets below the maximum weight. */
const BUCKETS_PER_DAY = 10_000;
const KEY_OFFSETS = [0, -1, 1].flatMap((dayOffset) =>
  [0, -1, 1].map((valueOffset) => dayOffset * BUCKETS_PER_DAY + valueOffset),
);

/** `existing` matches a stored record and `repeat` an earlier row of the file. */
export type RowMatch = 'existing' | 'repeat' | null;
export type Entry = RowTime & RowValue;
type Buckets = Map<string | number, Entry[]>;

function isSameEntry(first: Entry, second: Entry): boolean {
  const isSameDay = getDayNumber(first) === getDayNumber(second);
  if (first.type === 'dose' && second.type === 'dose' && first.status === second.status)
    return isSameDay && isSameMedicine(first.drugName, second.drugName);
  if (first.type === 'symptom' && second.type === 'symptom' && first.symptom === second.symptom) {
    const isSameName = first.name.toLowerCase() === second.name.toLowerCase();
    return isSameDay && (first.symptom !== 'other' || isSameName);
  }
  if (!('value' in first && 'value' in second) || first.type !== second.type) return false;
  const isNear = Math.abs(first.timestamp - second.timestamp) <= HOUR_MS;
  const isSameTime = first.hasTime && second.hasTime ? isNear : isSameDay;
  return isSameTime && Math.abs(first.value - second.value) <= VALUE_TOLERANCE;
}

/** Returns the stored records as entries. A corrected reading has one for each of its values. */
export function listStoredEntries(
  doses: readonly DoseEntry[],
  readings: readonly WeightReading[],
  symptoms: readonly SymptomEntry[] = [],
  customSymptoms: readonly CustomSymptom[] = [],
): Entry[] {
  return [
    ...symptoms.map((entry): Entry => {
      const name = customSymptoms.find(({ id }) => id === entry.customSymptomId)?.name ?? '';
      return { ...entry, name, type: 'symptom', timestamp: entry.at };
    }),
    ...doses.map((dose): Entry => ({ ...dose, type: 'dose', timestamp: dose.takenAt })),
    ...readings.flatMap(({ kind: type, measuredAt: timestamp, correctedValue, ...reading }) => {
      if (type !== 'weight' && type !== 'bodyFat' && type !== 'waist') return [];
      const entry = { ...reading, type, timestamp };
      return correctedValue === null ? entry : [entry, { ...entry, value: correctedValue }];
    }),
  ];
}

/** Returns a function to call on each row in file order. It hashes by day, and value or medicine. */
export function createRowMatcher(storedEntries: readonly Entry[]): (row: Entry) => RowMatch {
  const [storedBuckets, fileBuckets]: [Buckets, Buckets] = [new Map(), new Map()];
  const getDrugKey = memoize((name: string) => findIngredient(name) ?? name.replace(/[®™\s]/g, ''));
  function getKey(entry: Entry): string | number {
    const day = getDayNumber(entry);
    if ('value' in entry) return day * BUCKETS_PER_DAY + Math.floor(entry.value / VALUE_TOLERANCE);
    return `${day} ${entry.type === 'dose' && getDrugKey(entry.drugName.toLowerCase())}`;
  }
  const addEntry = (buckets: Buckets, entry: Entry): unknown =>
    buckets.get(getKey(entry))?.push(entry) ?? buckets.set(getKey(entry), [entry]);
  function hasMatch(buckets: Buckets, entry: Entry): boolean {
    const key = getKey(entry);
    const keys = typeof key === 'string' ? [key] : KEY_OFFSETS.map((offset) => key + offset);
    return keys.some((item) => buckets.get(item)?.some((other) => isSameEntry(entry, other)));
  }

  for (const entry of storedEntries) addEntry(storedBuckets, entry);
  return (row) => {
    if (hasMatch(storedBuckets, row)) return 'existing';
    if (hasMatch(fileBuckets, row)) return 'repeat';
    addEntry(fileBuckets, row);
    return null;
  };
}
