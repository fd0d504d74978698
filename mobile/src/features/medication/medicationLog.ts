import { INTERVAL_DAYS_RANGE, type DoseEntry, type MedicationPlan } from '@cairnwell/core/entities';
import {
  formatMedicine,
  getCountedDate,
  getDoseForm,
  listCountedDoses,
} from '@cairnwell/core/medication';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { trackerIcons } from '@/design';
import type { DiaryEntry, TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { injectionSiteNames, medicationText } from '@/i18n/medication';
import { medicineFormIcons } from './medicineFormIcons';

const icon = trackerIcons.medication;

function createDiaryEntry(dose: DoseEntry, plans: readonly MedicationPlan[]): DiaryEntry {
  const { id, takenAt, utcOffsetMinutes, hasTime, injectionSite } = dose;
  const entry = {
    id,
    title: formatMedicine(dose),
    discreetTitle: logText.discreetDoseTitles[dose.status],
    href: { pathname: '/medication/dose', params: { id } },
  } as const;
  if (dose.status === 'skipped') {
    const details = joinDetails(medicationText.log.skipped, dose.skipReason);
    return { ...entry, time: getCountedDate(dose), icon: CircleSlash, details };
  }
  return {
    ...entry,
    time: { timestamp: takenAt, utcOffsetMinutes, hasTime },
    icon: medicineFormIcons[getDoseForm(dose, plans)],
    details: joinDetails(injectionSite && injectionSiteNames[injectionSite], dose.note),
    isDose: true,
  };
}

export const medicationLog: TrackerLog = {
  tiles: [
    {
      title: logText.tiles.dose,
      icon,
      getHref: (date) => ({ pathname: '/medication/dose', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.medication, icon, href: '/medication' }],
  entities: ['doseEntry', 'medicationPlan'],
  // A skip belongs to its planned date, and can be logged up to an interval before or after it.
  marginDayCount: INTERVAL_DAYS_RANGE.max,
  listEntries: (getRecords) => {
    const plans = getRecords('medicationPlan');
    return listCountedDoses(plans, getRecords('doseEntry')).map((dose) =>
      createDiaryEntry(dose, plans),
    );
  },
};
