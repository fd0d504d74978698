import { useIsTrackerEnabled } from '@/data';
import { importText } from '@/i18n/import';

/** Returns the text that says what an import adds, without naming a tracker that is off. */
export function useScopeText(): typeof importText.scopes.named {
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const isWeightEnabled = useIsTrackerEnabled('weight');
  return importText.scopes[isMedicationEnabled && isWeightEnabled ? 'named' : 'neutral'];
}
