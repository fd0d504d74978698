import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { ActionButton, NoticeBanner, OverlayHost, Typography } from '@/design';
import { privacyText } from '@/i18n/privacy';
import { useServices } from '@/services';
import { PrivacyCover } from './PrivacyCover';
import { getAppLock, useAppLockState, useUpdateLockSettings } from './useAppLock';

const text = privacyText.lockScreen;

export function LockScreen(): ReactElement {
  const appLock = getAppLock(useServices());
  const updateSettings = useUpdateLockSettings();
  const outcome = useAppLockState((state) => state.outcome);
  const shouldPrompt = useAppLockState((state) => state.isPromptDue && state.isForeground);

  useEffect(() => {
    if (shouldPrompt) void appLock.authenticateOwner(text.prompt);
  }, [appLock, shouldPrompt]);

  // A link can open a form that focuses its field under the lock.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  // Removing the phone's passcode needs that passcode, which would also have opened this lock.
  const footer =
    outcome === 'noScreenLock' ? (
      <>
        <NoticeBanner message={text.noScreenLock} />
        <ActionButton label={text.turnOff} onPress={() => updateSettings({ isEnabled: false })} />
      </>
    ) : (
      <>
        {outcome === 'failed' && <NoticeBanner tone="error" message={privacyText.lock.failed} />}
        <ActionButton
          label={text.unlock}
          icon={LockOpen}
          onPress={() => void appLock.authenticateOwner(text.prompt)}
        />
      </>
    );

  return (
    <OverlayHost label={text.title} onRequestClose={() => BackHandler.exitApp()}>
      <PrivacyCover footer={footer}>
        <Typography variant="title" role="heading" isCentered>
          {text.title}
        </Typography>
      </PrivacyCover>
    </OverlayHost>
  );
}
