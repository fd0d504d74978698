import type { RecordVersion } from '@cairnwell/core/sync';
import { getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from '@cairnwell/core/time';
import { createVersion, DEMO_DAY_COUNT, listSeedDates, type SeedContext } from './context';

const START_WEIGHT_KG = 107.1;
const LATEST_WEIGHT_KG = 88.5;
const DECAY_RATE = 1.3;
const MAX_NOISE_KG = 0.55;
const LOG_PROBABILITY = 0.7;

/** Loss slows over time. `progress` runs from 0 at the start weight to 1 at the latest. */
function calculateTrendKg(progress: number): number {
  const lossFraction = Math.expm1(-DECAY_RATE * progress) / Math.expm1(-DECAY_RATE);
  return START_WEIGHT_KG - (START_WEIGHT_KG - LATEST_WEIGHT_KG) * lossFraction;
}

/** Morning readings on most days up to yesterday. A short history is the end of the demo's curve. */
export function generateWeight(context: SeedContext): RecordVersion[] {
  const { dayCount, createId, random } = context;
  const curveDayCount = Math.max(dayCount, DEMO_DAY_COUNT) - 1;
  const pastDates = listSeedDates(context).slice(0, -1);
  return pastDates.flatMap((date, dayIndex) => {
    const remainingDayCount = pastDates.length - 1 - dayIndex;
    const isFirstOrLast = dayIndex === 0 || remainingDayCount === 0;
    if (!isFirstOrLast && random() >= LOG_PROBABILITY) return [];
    const noiseKg = isFirstOrLast ? 0 : (random() - random()) * MAX_NOISE_KG;
    const weightKg = calculateTrendKg(1 - remainingDayCount / curveDayCount) + noiseKg;
    const measuredAt = toTimestamp(date, '07:00') + Math.floor(random() * 50) * MINUTE_MS;
    return createVersion('weightReading', {
      id: createId(),
      updatedAt: measuredAt,
      kind: 'weight',
      value: Math.round(weightKg * 10) / 10,
      correctedValue: null,
      unit: 'kg',
      measuredAt,
      utcOffsetMinutes: getUtcOffsetMinutes(measuredAt),
      hasTime: true,
      isEstimate: false,
      source: 'app',
      sourceLabel: null,
      externalId: null,
      importBatchId: null,
    });
  });
}
