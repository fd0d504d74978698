import type { CompanionSnapshot } from '@cairnwell/core/companion';
import { formatCompactDate, toLocalDate, type Timestamp } from '@cairnwell/core/time';
import { formatDrinkVolume, formatBodyWeight } from '@cairnwell/core/units';
import { sumBy } from 'es-toolkit/math/sumBy';
import { waterText } from '@/i18n/water';
import { formatRecentChange } from '@/i18n/weight';
import type { WidgetContent } from './widgetModel';

export function describeWater(
  { drinks, goalMl, unit }: NonNullable<CompanionSnapshot['water']>,
  now: Timestamp,
): WidgetContent {
  const today = toLocalDate(now);
  const totalMl = sumBy(drinks, ({ date, ml }) => (date === today ? ml : 0));
  return {
    value: formatDrinkVolume(totalMl, unit),
    detail: waterText.formatGoalSuffix(formatDrinkVolume(goalMl, unit)),
    progress: Math.min(totalMl / goalMl, 1),
  };
}

export function describeWeight(
  {
    latestKg,
    latestDate,
    changeKg,
    changeStartDate,
    unit,
  }: NonNullable<CompanionSnapshot['weight']>,
  now: Timestamp,
): WidgetContent {
  return {
    value: formatBodyWeight(latestKg, unit),
    detail:
      changeKg === null || !changeStartDate
        ? formatCompactDate(latestDate, toLocalDate(now))
        : formatRecentChange({ changeKg, startDate: changeStartDate }, unit, toLocalDate(now)),
  };
}
