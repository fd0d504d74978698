import { toLocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { listDrinks } from '@cairnwell/core/water';
import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';

const icon = trackerIcons.water;

export const waterLog: TrackerLog = {
  tiles: [
    {
      title: logText.tiles.drink,
      icon,
      getHref: (date) => ({ pathname: '/water/entry', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.water, icon, href: '/water' }],
  entities: ['waterEntry', 'foodEntry'],
  // A drink logged as food counts towards the day's total, so it needs a row while Food is off.
  listEntries: (getRecords, { volumeUnit, enabledFeatures }) =>
    listDrinks(
      getRecords('waterEntry'),
      enabledFeatures.includes('food') ? [] : getRecords('foodEntry'),
    ).map(({ id, name, ml, at, utcOffsetMinutes, foodEntry }) => ({
      id,
      time: { timestamp: at, utcOffsetMinutes },
      icon,
      title: name ?? trackerNames.water,
      details: formatDrinkVolume(ml, volumeUnit),
      href: {
        pathname: foodEntry ? '/water' : '/water/entry',
        params: { id, date: toLocalDate(at, utcOffsetMinutes) },
      },
    })),
};
