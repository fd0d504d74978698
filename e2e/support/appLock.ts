import type { Page } from '@playwright/test';
import type { FakeDeviceSecurity } from '../../dev/fakes/deviceSecurity';

type DeviceSecurityState = ReturnType<FakeDeviceSecurity['state']['getState']>;

export function setDeviceSecurity(
  page: Page,
  changes: Partial<DeviceSecurityState>,
): Promise<void> {
  return page.evaluate(
    (state) => window.cairnwellPreview.deviceSecurity.state.setState(state),
    changes,
  );
}

export function setAppVisibility(page: Page, isVisible: boolean): Promise<void> {
  return page.evaluate(
    (value) => window.cairnwellPreview.deviceSecurity.setAppVisibility?.(value),
    isVisible,
  );
}

/** Leaves the app for `duration` (`mm:ss`), and cancels any prompt on returning. */
export async function leaveApp(page: Page, duration: string): Promise<void> {
  await setDeviceSecurity(page, { response: 'cancel' });
  await setAppVisibility(page, false);
  await page.clock.fastForward(duration);
  await setAppVisibility(page, true);
}
