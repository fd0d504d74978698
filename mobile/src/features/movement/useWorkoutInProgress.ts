import type { Href } from 'expo-router';
import { selectDeviceValue, useStoreState } from '@/data';
import { strengthText } from '@/i18n/strength';
import { useRecordingStatusText } from './recording/useRecorder';
import { SESSION_DRAFT_KEY } from './strength/sessionDraftKey';

/** Returns the recording or strength session that is in progress. A recording comes first. */
export function useWorkoutInProgress(): { statusText: string; href: Href } | null {
  const statusText = useRecordingStatusText();
  const hasSessionDraft = useStoreState(
    (state) => selectDeviceValue(state, SESSION_DRAFT_KEY) !== undefined,
  );
  if (statusText) return { statusText, href: '/movement/record' };
  return hasSessionDraft
    ? { statusText: strengthText.inProgress, href: '/movement/strength' }
    : null;
}
