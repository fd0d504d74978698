import { INTERVAL_DAYS_RANGE, type DoseEntry } from '@cairnwell/core/entities';
import {
  formatMedicine,
  getCountedDate,
  getDoseForm,
  listCountedDoses,
  type TreatmentRecords,
} from '@cairnwell/core/medication';
import { calculateDoseNumber } from '@cairnwell/core/supply';
import { countDaysBetween } from '@cairnwell/core/time';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { trackerIcons } from '@/design';
import type { DiaryEntry, TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { injectionSiteNames, medicationText } from '@/i18n/medication';
import { supplyText } from '@/i18n/supply';
import { medicineFormIcons } from './medicineFormIcons';

const icon = trackerIcons.medication;

/** Absent when the pack was opened before the doses that the diary reads. */
function describePosition(dose: DoseEntry, { doses, packs }: TreatmentRecords): string | undefined {
  const pack = packs.find(({ id }) => id === dose.packId);
  if (
    !pack?.openedDate ||
    countDaysBetween(pack.openedDate, getCountedDate(dose)) >= INTERVAL_DAYS_RANGE.max
  )
    return undefined;
  return supplyText.formatPosition(calculateDoseNumber(doses, dose), pack.doseCount);
}

function createDiaryEntry(dose: DoseEntry, records: TreatmentRecords): DiaryEntry {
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
    icon: medicineFormIcons[getDoseForm(dose, records.plans)],
    details: joinDetails(
      injectionSite && injectionSiteNames[injectionSite],
      describePosition(dose, records),
      dose.note,
    ),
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
  entities: ['doseEntry', 'medicationPlan', 'supplyPack'],
  // A skip belongs to its planned date, and can be logged up to an interval before or after it.
  marginDayCount: INTERVAL_DAYS_RANGE.max,
  listEntries: (getRecords) => {
    const plans = getRecords('medicationPlan');
    const records = { plans, doses: getRecords('doseEntry'), packs: getRecords('supplyPack') };
    return listCountedDoses(plans, records.doses).map((dose) => createDiaryEntry(dose, records));
  },
};
