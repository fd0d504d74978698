import { hasWeightReading } from '@cairnwell/core/measurements';
import { useIsTrackerEnabled, useLatestRecords } from '@/data';

interface TimelineContent {
  hasWeights: boolean;
  hasDoses: boolean;
}

/** Whether each enabled tracker has ever been logged. A history that is still loading counts. */
export function useTimelineContent(): TimelineContent {
  const isWeightEnabled = useIsTrackerEnabled('weight');
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const weights = useLatestRecords('weightReading', hasWeightReading);
  const doses = useLatestRecords('doseEntry', (records) => records.length > 0);
  return {
    hasWeights: isWeightEnabled && (weights.isLoading || hasWeightReading(weights.records)),
    hasDoses: isMedicationEnabled && (doses.isLoading || doses.records.length > 0),
  };
}
