import { getRecordDate, type VitalReading } from '@cairnwell/core/entities';
import { formatVital, summarizeVitals, VITAL_UNITS } from '@cairnwell/core/vitals';
import { groupBy } from 'es-toolkit/array/groupBy';
import { trackerIcons } from '@/design';
import type { DiaryEntry, TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { readingsText, vitalNames } from '@/i18n/readings';
import { describeVitalContext, describeVitalRange } from './descriptions';

/** A continuous glucose monitor writes hundreds a day, which would bury the day's other entries. */
const MAX_DAILY_ROW_COUNT = 12;
const icon = trackerIcons.readings;

function toDiaryEntry(reading: VitalReading): DiaryEntry {
  const { id, kind, measuredAt, utcOffsetMinutes } = reading;
  return {
    id,
    time: { timestamp: measuredAt, utcOffsetMinutes },
    icon,
    title: formatVital(kind, reading),
    details: joinDetails(vitalNames[kind], describeVitalContext(reading)),
    discreetTitle: readingsText.tile,
    href: { pathname: '/readings/entry', params: { id } },
  };
}

/** `readings` are one day's, of one kind. */
function listDayEntries(readings: readonly VitalReading[]): DiaryEntry[] {
  const summary = readings.length > MAX_DAILY_ROW_COUNT && summarizeVitals(readings);
  if (!summary) return readings.map(toDiaryEntry);
  const { kind } = summary.latest;
  return [
    {
      ...toDiaryEntry(summary.latest),
      title: joinDetails(vitalNames[kind], readingsText.formatCount(summary.count)),
      details: `${describeVitalRange(summary)} ${VITAL_UNITS[kind]}`,
      discreetTitle: trackerNames.readings,
      href: { pathname: '/readings', params: { kind } },
    },
  ];
}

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
  listEntries(getRecords) {
    const dayGroups = groupBy(
      getRecords('vitalReading'),
      (reading) => `${getRecordDate('vitalReading', reading)} ${reading.kind}`,
    );
    return Object.values(dayGroups).flatMap(listDayEntries);
  },
};
