import type { RecordVersion } from '@cairnwell/core/sync';
import { getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from '@cairnwell/core/time';
import { KG_PER_POUND } from '@cairnwell/core/units';
import { createVersion, DEMO_DAY_COUNT, listSeedDates, type SeedContext } from './context';

const START_WEIGHT_LB = 236;
const LATEST_WEIGHT_LB = 195;
const DECAY_RATE = 1.3;
const MAX_NOISE_LB = 1.2;
const LOG_PROBABILITY = 0.7;

/** Loss slows over time. `progress` runs from 0 at the start weight to 1 at the latest. */
function calculateTrendLb(progress: number): number {
  const lossFraction = Math.expm1(-DECAY_RATE * progress) / Math.expm1(-DECAY_RATE);
  return START_WEIGHT_LB - (START_WEIGHT_LB - LATEST_WEIGHT_LB) * lossFraction;
}

/**
 * Morning readings to the nearest half pound, on most days up to yesterday. A short history is the
 * end of the demo's curve.
 */
export function generateWeight(context: SeedContext): RecordVersion[] {
  const { dayCount, createId, getRandom } = context;
  const curveDayCount = Math.max(dayCount, DEMO_DAY_COUNT) - 1;
  const pastDates = listSeedDates(context).slice(0, -1);
  return pastDates.flatMap((date, dayIndex) => {
    const remainingDayCount = pastDates.length - 1 - dayIndex;
    const isFirstOrLast = dayIndex === 0 || remainingDayCount === 0;
    if (!isFirstOrLast && getRandom() >= LOG_PROBABILITY) return [];
    const noiseLb = isFirstOrLast ? 0 : (getRandom() - getRandom()) * MAX_NOISE_LB;
    const weightLb = calculateTrendLb(1 - remainingDayCount / curveDayCount) + noiseLb;
    const measuredAt = toTimestamp(date, '07:00') + Math.floor(getRandom() * 50) * MINUTE_MS;
    return createVersion('weightReading', {
      id: createId(),
      updatedAt: measuredAt,
      kind: 'weight',
      value: (Math.round(weightLb * 2) / 2) * KG_PER_POUND,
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
