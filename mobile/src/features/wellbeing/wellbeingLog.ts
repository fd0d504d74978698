import type { CustomSymptom, SymptomEntry, WellbeingCheckin } from '@cairnwell/core/entities';
import { trackerIcons } from '@/design';
import type { DiaryEntry, TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { symptomText } from '@/i18n/symptoms';
import { formatRatings, formatSymptomName, listCheckinTags, severityNames } from '@/i18n/wellbeing';
import { symptomIcon } from './symptoms/symptomIcon';

const icon = trackerIcons.wellbeing;

function createSymptomEntry(
  entry: SymptomEntry,
  customSymptoms: readonly CustomSymptom[],
): DiaryEntry {
  const { id, at, utcOffsetMinutes, hasTime, severity } = entry;
  return {
    id,
    time: { timestamp: at, utcOffsetMinutes, hasTime },
    icon: symptomIcon,
    title: formatSymptomName(entry, customSymptoms),
    details: severity ? severityNames[severity] : undefined,
    // A name such as "Injection-site reaction" would reveal the treatment.
    discreetTitle: symptomText.name,
    href: { pathname: '/wellbeing/entry', params: { id } },
  };
}

function createCheckinEntry(checkin: WellbeingCheckin, tracksPeriodDays: boolean): DiaryEntry {
  const { id, date } = checkin;
  return {
    id,
    time: date,
    icon,
    title: logText.tiles.checkin,
    details: joinDetails(formatRatings(checkin), ...listCheckinTags(checkin, tracksPeriodDays)),
    discreetTitle: logText.tiles.checkin,
    href: { pathname: '/wellbeing/check-in', params: { date } },
  };
}

export const wellbeingLog: TrackerLog = {
  tiles: [
    {
      title: symptomText.name,
      icon: symptomIcon,
      getHref: (date) => ({ pathname: '/wellbeing/entry', params: { date } }),
    },
    {
      title: logText.tiles.checkin,
      icon,
      getHref: (date) => ({ pathname: '/wellbeing/check-in', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.wellbeing, icon, href: '/wellbeing' }],
  entities: ['wellbeingCheckin', 'symptomEntry', 'customSymptom'],
  listEntries: (getRecords, { tracksPeriodDays }) => {
    const customSymptoms = getRecords('customSymptom');
    return [
      ...getRecords('symptomEntry').map((entry) => createSymptomEntry(entry, customSymptoms)),
      ...getRecords('wellbeingCheckin').map((checkin) =>
        createCheckinEntry(checkin, tracksPeriodDays),
      ),
    ];
  },
};
