import { filterReadingsByKind, getRangeStartDate } from '@cairnwell/core/measurements';
import { listAvailableSections, type ReportOptions } from '@cairnwell/core/report';
import { useProfile, useRecords, useToday } from '@/data';
import { createSummaryDocument } from './document/createSummaryDocument';
import type { SummaryDocument } from './document/sources';

/** Returns null until every record of the period has loaded, so a partial summary is never shared. */
export function useSummaryDocument({
  period,
  includedSections,
}: ReportOptions): SummaryDocument | null {
  const profile = useProfile();
  const today = useToday();
  const startDate = getRangeStartDate(period, today);
  const plans = useRecords('medicationPlan');
  const doses = useRecords('doseEntry');
  const readings = useRecords('weightReading', { startDate });
  const checkins = useRecords('wellbeingCheckin', { startDate });
  const symptomEntries = useRecords('symptomEntry', { startDate });
  const customSymptoms = useRecords('customSymptom');
  if (doses.isLoading || readings.isLoading || checkins.isLoading || symptomEntries.isLoading)
    return null;
  return createSummaryDocument(
    {
      profile,
      today,
      startDate,
      plans: plans.records,
      doses: doses.records,
      weights: filterReadingsByKind(readings.records, 'weight'),
      checkins: checkins.records,
      symptomEntries: symptomEntries.records,
      customSymptoms: customSymptoms.records,
    },
    listAvailableSections(profile.enabledFeatures).filter((name) => includedSections[name]),
  );
}
