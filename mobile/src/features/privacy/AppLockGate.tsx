import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSession } from '@/data';
import { ConcealableView, deferToasts } from '@/design';
import { useServices } from '@/services';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { useAppLockState } from './useAppLock';

/**
 * `children` stay mounted under the lock, so links and notifications navigate as usual, and
 * recordings and forms continue. They are concealed on leaving, before the return's first frame.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { deviceSecurity, crashReporter } = useServices();
  const isSignedIn = useSession().status === 'active';
  const isEnabled = useAppLockState(({ settings }) => settings.isEnabled) && isSignedIn;
  const isLocked = useAppLockState((state) => isEnabled && state.isLocked);
  const isAway = useAppLockState((state) => isEnabled && !state.isForeground);

  useEffect(() => {
    if (!isEnabled) return;
    function setProtection(isProtected: boolean): void {
      deviceSecurity
        .setAppSwitcherProtection(isProtected)
        .catch((error: unknown) => crashReporter.reportError(error));
    }
    setProtection(true);
    return () => setProtection(false);
  }, [isEnabled, deviceSecurity, crashReporter]);

  // On iOS a reminder's Taken opens the app, and its Undo would expire under the lock.
  useEffect(() => (isLocked ? deferToasts() : undefined), [isLocked]);

  return (
    <>
      <ConcealableView isConcealed={isLocked || isAway}>{children}</ConcealableView>
      {isLocked ? <LockScreen /> : isAway && <PrivacyCover />}
    </>
  );
}
