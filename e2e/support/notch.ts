import type { Page } from '@playwright/test';
import { drawPhoneCutouts, PHONE_INSETS } from '../../dev/phoneShape';

/** Gives `page` a phone's `env(safe-area-inset-*)`, notch and home indicator. Call it before loading. */
export async function emulateNotch(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await page.addInitScript(drawPhoneCutouts);
}
