import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { measurementNames, weightText } from '@/i18n/weight';
import { formatReadingValue } from './measurementSeries';

const icon = trackerIcons.weight;

export const weightLog: TrackerLog = {
  tiles: [
    {
      title: trackerNames.weight,
      icon,
      getHref: (date) => ({ pathname: '/weight/entry', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.weight, icon, href: '/weight' }],
  entities: ['weightReading'],
  listEntries: (getRecords, { weightUnit }) =>
    getRecords('weightReading').map((reading) => {
      const { id, kind, measuredAt, utcOffsetMinutes, hasTime } = reading;
      return {
        id,
        time: { timestamp: measuredAt, utcOffsetMinutes, hasTime },
        icon,
        title: joinDetails(
          kind !== 'weight' && measurementNames[kind],
          formatReadingValue(reading, weightUnit),
        ),
        details: joinDetails(
          weightText.formatSource(reading),
          reading.isEstimate && weightText.estimate,
        ),
        discreetTitle: measurementNames[kind],
        href: { pathname: '/weight/entry', params: { id } },
      };
    }),
};
