import { filterReadingsByKind, getRangeStartDate } from '@cairnwell/core/measurements';
import { listAvailableSections, type ReportOptions } from '@cairnwell/core/report';
import { addDays, toLocalDate } from '@cairnwell/core/time';
import { useDateOfBirth, useNow, useProfile, useRecords } from '@/data';
import {
  createProviderChangeDocument,
  createSummaryDocument,
} from './document/createSummaryDocument';
import type { SummaryDocument } from './document/sources';

/** Returns null until every record of the period has loaded, so a partial summary is never shared. */
export function useSummaryDocument({
  preset,
  period,
  includedSections,
}: ReportOptions): SummaryDocument | null {
  const profile = useProfile();
  const dateOfBirth = useDateOfBirth();
  const now = useNow();
  const today = toLocalDate(now);
  const startDate = getRangeStartDate(period, today);
  const plans = useRecords('medicationPlan');
  const doses = useRecords('doseEntry');
  const readings = useRecords('weightReading');
  const periodReadings = useRecords('weightReading', { startDate });
  const packs = useRecords('supplyPack');
  const appointments = useRecords('appointment');
  const questions = useRecords('reviewQuestion');
  const checkins = useRecords('wellbeingCheckin', { startDate });
  const symptomEntries = useRecords('symptomEntry', { startDate });
  const customSymptoms = useRecords('customSymptom');
  const medicineSchedules = useRecords('medicineSchedule');
  const medicineDoses = useRecords('medicineDose', {
    startDate: startDate && addDays(startDate, -1),
  });
  const vitals = useRecords('vitalReading', { startDate });
  const logs = [doses, readings, checkins, symptomEntries, medicineDoses, vitals];
  if (logs.some(({ isLoading }) => isLoading)) return null;
  const allWeights = filterReadingsByKind(readings.records, 'weight');
  const sources = {
    now,
    dateOfBirth,
    profile,
    today,
    startDate,
    plans: plans.records,
    doses: doses.records,
    packs: packs.records,
    appointments: appointments.records,
    questions: questions.records,
    allWeights,
    weights: filterReadingsByKind(periodReadings.records, 'weight'),
    checkins: checkins.records,
    symptomEntries: symptomEntries.records,
    customSymptoms: customSymptoms.records,
    medicineSchedules: medicineSchedules.records,
    medicineDoses: medicineDoses.records,
    vitals: vitals.records,
  };
  if (preset === 'changingProvider') return createProviderChangeDocument(sources);
  return createSummaryDocument(
    sources,
    listAvailableSections(profile.enabledFeatures).filter((name) => includedSections[name]),
  );
}
