import { toLocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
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
  entities: ['waterEntry'],
  listEntries: (getRecords, { volumeUnit }) =>
    getRecords('waterEntry').map(({ id, name, ml, at, utcOffsetMinutes }) => ({
      id,
      time: { timestamp: at, utcOffsetMinutes },
      icon,
      title: name ?? trackerNames.water,
      details: formatDrinkVolume(ml, volumeUnit),
      href: { pathname: '/water/entry', params: { id, date: toLocalDate(at, utcOffsetMinutes) } },
    })),
};
