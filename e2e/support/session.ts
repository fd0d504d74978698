import type { Credentials } from '@cairnwell/core/accounts';
import { expect, type Page } from '@playwright/test';
import { SECURE_KEY_PREFIX } from '../../dev/fakes/secureStorage';
import type { TestAccount } from './accounts';
import { readStoredValue } from './device';
import { PREVIEW_URL } from './environment';

const FIRST_PULL_TIMEOUT_MS = 30_000;

/** Stores the token before the next launch only, so that a sign-out survives a reload. */
async function storeCredentials(page: Page, credentials: Credentials): Promise<void> {
  await page.addInitScript(
    ({ origin, markerKey, key, value }) => {
      if (location.origin !== origin || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      localStorage.setItem(key, value);
    },
    {
      origin: PREVIEW_URL,
      markerKey: `e2e:${crypto.randomUUID()}`,
      key: `${SECURE_KEY_PREFIX}credentials`,
      value: JSON.stringify(credentials),
    },
  );
}

/** Launches Home signed in, with a clock that runs from `now`. */
export async function launchSession(
  page: Page,
  { credentials, now }: Pick<TestAccount, 'credentials' | 'now'>,
): Promise<void> {
  await page.clock.install({ time: now });
  await storeCredentials(page, credentials);
  await page.goto(PREVIEW_URL);
}

/** Like `launchSession`, and waits for the first pull. */
export async function openSession(
  page: Page,
  { credentials, now }: Pick<TestAccount, 'credentials' | 'now'>,
): Promise<void> {
  await launchSession(page, { credentials, now });
  await expect
    .poll(() => readStoredValue(page, credentials.account.id, 'cursor'), {
      message: 'first pull',
      intervals: [100],
      timeout: FIRST_PULL_TIMEOUT_MS,
    })
    .toContain('"hasCompletedPull":true');
}
