import type { RecordVersion } from '@cairnwell/core/sync';
import { getUtcOffsetMinutes, MINUTE_MS, toLocalDate, toTimestamp } from '@cairnwell/core/time';
import { createVersion, listSeedDates, type SeedContext } from './context';

const DAILY_DRINKS = [
  { time: '06:45', ml: 250 },
  { time: '08:15', ml: 500 },
  { time: '10:15', ml: 500 },
  { time: '13:00', ml: 250 },
  { time: '15:30', ml: 330 },
  { time: '18:30', ml: 250 },
  { time: '20:45', ml: 250 },
];
/** Today stays below the goal, so that a first tap visibly fills the ring. */
const TODAY_DRINK_COUNT = 3;
const LOG_PROBABILITY = 0.85;

export function generateWater(context: SeedContext): RecordVersion[] {
  const { now, createId, getRandom } = context;
  const today = toLocalDate(now);
  return listSeedDates(context).flatMap((date) => {
    const drinks =
      date === today
        ? DAILY_DRINKS.slice(0, TODAY_DRINK_COUNT)
        : DAILY_DRINKS.filter(() => getRandom() < LOG_PROBABILITY);
    return drinks.flatMap(({ time, ml }) => {
      const at = toTimestamp(date, time) + Math.floor(getRandom() * 40) * MINUTE_MS;
      if (at > now) return [];
      return createVersion('waterEntry', {
        id: createId(),
        updatedAt: at,
        ml,
        at,
        utcOffsetMinutes: getUtcOffsetMinutes(at),
        source: 'app',
      });
    });
  });
}
