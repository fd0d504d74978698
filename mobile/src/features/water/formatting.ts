import type { EntityFields, VolumeUnit } from '@cairnwell/core/entities';
import { formatDayAndMonth, toLocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume, formatVolumeAmount } from '@cairnwell/core/units';
import { waterText } from '@/i18n/water';

/** Returns "1,250 of 2,000 ml". */
export function formatWaterProgress(totalMl: number, goalMl: number, unit: VolumeUnit): string {
  return waterText.formatProgress(
    formatVolumeAmount(totalMl, unit),
    formatDrinkVolume(goalMl, unit),
  );
}

/** Names the drink's date unless it is today. */
export function formatAddedMessage(drink: EntityFields<'waterEntry'>, unit: VolumeUnit): string {
  const volume = formatDrinkVolume(drink.ml, unit);
  const amount = drink.name ? `${drink.name}, ${volume}` : volume;
  const date = toLocalDate(drink.at, drink.utcOffsetMinutes);
  const today = toLocalDate(Date.now());
  return date === today
    ? waterText.formatAdded(amount)
    : waterText.formatAddedOnDate(amount, formatDayAndMonth(date, today));
}
