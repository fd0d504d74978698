import { router } from 'expo-router';
import { useActiveSession } from '@/data';
import type { LabelledAction } from '@/design';
import { commonText } from '@/i18n/common';
import { onlineText } from '@/i18n/online';

/** The action to offer after a failed request: a retry, or signing in once the token has expired. */
export function useRecoveryAction(onRetry: () => unknown): LabelledAction {
  return useActiveSession().isExpired
    ? { label: onlineText.signInAgain, onPress: () => router.navigate('/sign-in-again') }
    : { label: commonText.retry, onPress: onRetry };
}
