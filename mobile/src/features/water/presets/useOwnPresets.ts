import type { DrinkPreset } from '@cairnwell/core/entities';
import { useRecords } from '@/data';

/** Oldest first, so that adding a preset moves no other. */
export function useOwnPresets(): DrinkPreset[] {
  return [...useRecords('drinkPreset').records].sort(
    (left, right) => left.createdAt - right.createdAt,
  );
}
