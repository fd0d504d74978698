import { formatVital } from '@cairnwell/core/vitals';
import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { readingsText, vitalNames } from '@/i18n/readings';
import { describeVitalContext } from './descriptions';

const icon = trackerIcons.readings;

export const readingsLog: TrackerLog = {
  tiles: [
    {
      title: readingsText.tile,
      icon,
      getHref: (date) => ({ pathname: '/readings/entry', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.readings, icon, href: '/readings' }],
  entities: ['vitalReading'],
  listEntries: (getRecords) =>
    getRecords('vitalReading').map((reading) => ({
      id: reading.id,
      time: { timestamp: reading.measuredAt, utcOffsetMinutes: reading.utcOffsetMinutes },
      icon,
      title: formatVital(reading.kind, reading),
      details: joinDetails(vitalNames[reading.kind], describeVitalContext(reading)),
      discreetTitle: readingsText.tile,
      href: { pathname: '/readings/entry', params: { id: reading.id } },
    })),
};
