import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { formatRatings } from '@/i18n/wellbeing';

const icon = trackerIcons.wellbeing;

export const wellbeingLog: TrackerLog = {
  tiles: [
    {
      title: logText.tiles.checkin,
      icon,
      getHref: (date) => ({ pathname: '/wellbeing/check-in', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.wellbeing, icon, href: '/wellbeing' }],
  entities: ['wellbeingCheckin'],
  listEntries: (getRecords) =>
    getRecords('wellbeingCheckin').map((checkin) => ({
      id: checkin.id,
      time: checkin.date,
      icon,
      title: logText.tiles.checkin,
      details: formatRatings(checkin),
      href: { pathname: '/wellbeing/check-in', params: { date: checkin.date } },
    })),
};
