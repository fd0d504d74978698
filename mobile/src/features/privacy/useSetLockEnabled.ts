import { useProfile } from '@/data';
import { requestConfirmation, showToast } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { privacyText } from '@/i18n/privacy';
import { useServices } from '@/services';
import { getAppLock, useUpdateLockSettings } from './useAppLock';

/** Either change needs the system's confirmation. Enabling the lock then offers discreet mode. */
export function useSetLockEnabled(): (isEnabled: boolean) => Promise<void> {
  const { lock: text, discreet, notNow } = privacyText;
  const appLock = getAppLock(useServices());
  const updateSettings = useUpdateLockSettings();
  const { discreetMode } = useProfile();
  const updateProfile = useUpdateProfile();
  return async (isEnabled) => {
    const outcome = await appLock.authenticateOwner(
      isEnabled ? text.enablePrompt : text.disablePrompt,
    );
    if (outcome === 'cancelled') return;
    if (outcome === 'failed' || (outcome === 'noScreenLock' && isEnabled)) {
      showToast({ message: text[outcome] });
      return;
    }
    if (!(await updateSettings({ isEnabled, offer: 'answered' })) || !isEnabled) return;
    if (!discreetMode && (await requestConfirmation({ ...discreet.offer, cancelLabel: notNow }))) {
      if (!(await updateProfile({ discreetMode: true }))) return;
    }
    showToast({ message: text.enabled });
  };
}
