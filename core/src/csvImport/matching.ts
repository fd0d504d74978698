import type { DoseEntry, WeightReading } from '../entities';
import { filterReadingsByKind } from '../measurements';
import { isSameMedicine } from '../medication';
import { HOUR_MS } from '../time';
import { findIngredient } from './cells/dose';
import { memoizeByText } from './rows/context';
import { getDayNumber } from './rows/readTime';
import type { DoseValue, ImportRow, RowTime, WeightValue } from './types';

/** The addend absorbs binary rounding, as in 90.2 - 90.1. */
const WEIGHT_TOLERANCE_KG = 0.1 + 1e-9;
const NEIGHBOUR_OFFSETS = [0, -1, 1];
/** Exceeds the number of weight buckets below the maximum weight. */
const BUCKETS_PER_DAY = 10_000;
const NEIGHBOUR_KEY_OFFSETS = NEIGHBOUR_OFFSETS.flatMap((dayOffset) =>
  NEIGHBOUR_OFFSETS.map((weightOffset) => dayOffset * BUCKETS_PER_DAY + weightOffset),
);

/** `existing` matches a stored record and `repeat` an earlier row of the file. */
export type RowMatch = 'existing' | 'repeat' | null;

type Entry = RowTime & (DoseValue | WeightValue);

function isSameEntry(first: Entry, second: Entry): boolean {
  const isSameDay = getDayNumber(first) === getDayNumber(second);
  if (first.type === 'dose' && second.type === 'dose') {
    return (
      isSameDay && first.status === second.status && isSameMedicine(first.drugName, second.drugName)
    );
  }
  if (first.type === 'dose' || second.type === 'dose') return false;
  const isSameTime =
    first.hasTime && second.hasTime
      ? Math.abs(first.timestamp - second.timestamp) <= HOUR_MS
      : isSameDay;
  return isSameTime && Math.abs(first.weightKg - second.weightKg) <= WEIGHT_TOLERANCE_KG;
}

/** Hashes entries by day and by weight or ingredient, so that a lookup reads at most nine buckets. */
class EntryIndex {
  private readonly buckets = new Map<string | number, Entry[]>();
  private readonly getMedicineKey = memoizeByText(
    (drugName) => findIngredient(drugName) ?? drugName.toLowerCase().replace(/[®™\s]/g, ''),
  );

  addEntry(entry: Entry): void {
    const key = this.getKey(entry);
    const bucket = this.buckets.get(key);
    if (bucket) bucket.push(entry);
    else this.buckets.set(key, [entry]);
  }

  hasMatch(entry: Entry): boolean {
    const key = this.getKey(entry);
    if (typeof key === 'string') return this.hasMatchInBucket(key, entry);
    return NEIGHBOUR_KEY_OFFSETS.some((offset) => this.hasMatchInBucket(key + offset, entry));
  }

  private hasMatchInBucket(key: string | number, entry: Entry): boolean {
    return this.buckets.get(key)?.some((other) => isSameEntry(entry, other)) ?? false;
  }

  private getKey(entry: Entry): string | number {
    const dayNumber = getDayNumber(entry);
    return entry.type === 'dose'
      ? `${dayNumber} ${entry.status} ${this.getMedicineKey(entry.drugName)}`
      : dayNumber * BUCKETS_PER_DAY + Math.floor(entry.weightKg / WEIGHT_TOLERANCE_KG);
  }
}

/** Returns the match of each of `rows`. A corrected reading matches by either of its values. */
export function matchRows(
  rows: readonly ImportRow[],
  doses: readonly DoseEntry[],
  readings: readonly WeightReading[],
): RowMatch[] {
  const existingIndex = new EntryIndex();
  for (const { takenAt, utcOffsetMinutes, hasTime, drugName, doseMg, status } of doses) {
    existingIndex.addEntry({
      type: 'dose',
      timestamp: takenAt,
      utcOffsetMinutes,
      hasTime,
      drugName,
      doseMg,
      status,
    });
  }
  for (const reading of filterReadingsByKind(readings, 'weight')) {
    const { measuredAt, utcOffsetMinutes, hasTime } = reading;
    for (const weightKg of [reading.value, reading.correctedValue]) {
      if (weightKg === null) continue;
      existingIndex.addEntry({
        type: 'weight',
        timestamp: measuredAt,
        utcOffsetMinutes,
        hasTime,
        weightKg,
      });
    }
  }

  const fileIndex = new EntryIndex();
  return rows.map((row) => {
    if (existingIndex.hasMatch(row)) return 'existing';
    if (fileIndex.hasMatch(row)) return 'repeat';
    fileIndex.addEntry(row);
    return null;
  });
}
