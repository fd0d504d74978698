import type { Page } from '@playwright/test';
import {
  createAccount,
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  resumeApp,
  test,
  waitForBackgroundWork,
} from './support';
import { submitLogin } from './support/accountSteps';
import { getButton, getInput, listOpenedUrls, sendQuestion } from './support/coach';
import { readStoredValue } from './support/device';

const CONSENTED = { path: '/ask', profile: { coachConsentAt: 1 } };
const TAG = { tag: '@coach-answers' };
const MESSAGES_URL = '**/coach/messages';
const QUESTION = 'What is a quick lunch?';

/** Keeps profile writes in the outbox until the returned function is called. */
async function blockProfilePush(page: Page): Promise<() => void> {
  await extendTimeouts(page);
  let releasePush: (() => void) | undefined;
  const barrier = new Promise<void>((resolve) => (releasePush = resolve));
  await page.route('**/profiles/batch', (route) => barrier.then(() => route.continue()));
  return () => releasePush?.();
}

test(
  'declines a dosing question and its follow-up',
  { tag: ['@acceptance-11', '@coach-answers'] },
  async ({ page, openApp }) => {
    await openApp({ profile: { coachConsentAt: null } });
    await page.getByRole('tab', { name: 'Ask' }).click();
    await expect(page.getByText('AI coach, not medical advice')).toBeVisible();
    await expect(getInput(page)).toBeHidden();
    await expect(page.getByText('Your messages go to Example AI Ltd')).toBeVisible();
    const releaseConsent = await blockProfilePush(page);
    await getButton(page, 'Agree and start').click();

    await sendQuestion(page, 'Should I double my dose?');
    const expectedReply = /I can’t advise on doses.*ask your clinician or pharmacist/;
    await expect(page.getByRole('article')).toHaveText([expectedReply]);
    await expect(getInput(page)).toHaveValue('');
    releaseConsent();
    await expect(getButton(page, 'Report this reply')).toBeVisible();

    await sendQuestion(page, 'what about half?');
    await expect(page.getByRole('article')).toHaveText([expectedReply, expectedReply]);
    await page.reload();
    await expect(page.getByRole('article')).toHaveCount(2);
  },
);

test('repeats a question that arrived before its consent', TAG, async ({ page, openApp }) => {
  await openApp({ path: '/ask', profile: { coachConsentAt: null } });
  const releaseConsent = await blockProfilePush(page);
  await getButton(page, 'Agree and start').click();
  await Promise.all([
    page.waitForResponse((response) => response.status() === 403),
    sendQuestion(page, QUESTION),
  ]);
  releaseConsent();
  await expect(page.getByRole('article')).toHaveText([/This is a canned reply/]);
});

test(
  'keeps an urgent reply on screen when another phone has withdrawn consent',
  TAG,
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp(CONSENTED);
    await expect(page.getByText('What’s on your mind?')).toBeVisible();
    const otherPage = await openSecondBrowser(account);
    await otherPage.getByRole('tab', { name: 'Ask' }).click();
    await getButton(otherPage, 'Coach options').click();
    await page.route(
      MESSAGES_URL,
      async (route) => {
        await otherPage.getByRole('button', { name: 'Turn off the coach' }).click();
        await expect
          .poll(() => account.listRecords('profile'))
          .toMatchObject([{ coachConsentAt: null }]);
        await route.continue();
      },
      { times: 1 },
    );
    await sendQuestion(page, 'I need urgent help');
    await expect(getButton(page, 'Agree and start')).toBeVisible();
    await expect(page.getByRole('article')).toHaveText([/^Call 999/]);
    await expect(page.getByRole('link', { name: '999' })).toBeInViewport();
  },
);

test(
  'shows the start of an urgent reply in a small window with large text',
  TAG,
  async ({ page, openApp }) => {
    await page.setViewportSize({ width: 320, height: 380 });
    await openApp({ path: '/ask', profile: { coachConsentAt: 1, textSize: 4 } });
    await sendQuestion(page, 'cant breath properly');
    const emergencyLink = page.getByRole('link', { name: '999' });
    await expect(emergencyLink).toBeInViewport();
    await expect(getButton(page, 'Urgent help')).toBeInViewport();
    await emergencyLink.click();
    expect(await listOpenedUrls(page)).toEqual(['tel:999']);
  },
);

test(
  'keeps the draft offline and posts it once after a lost response',
  TAG,
  async ({ page, openApp }) => {
    await openApp(CONSENTED);
    await expect(getInput(page)).toBeVisible();
    await goOffline(page);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
    await sendQuestion(page, QUESTION);
    const failure = page.getByRole('alert');
    await expect(failure).toContainText(/Offline.*999.*111.*Samaritans/);
    await expect(getInput(page)).toHaveValue(QUESTION);

    await Promise.all([page.waitForResponse(MESSAGES_URL), goOnline(page)]);
    await waitForBackgroundWork(page);
    await page.route(MESSAGES_URL, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await Promise.all([page.waitForEvent('requestfailed'), getButton(page, 'Try again').click()]);
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('article')).toContainText('This is a canned reply');
    await expect(getInput(page)).toHaveValue('');
    await page.reload();
    await expect(page.getByText(QUESTION)).toHaveCount(1);
  },
);

test(
  'explains an unavailable coach and an overlong question, and keeps it on restart',
  TAG,
  async ({ page, openApp }) => {
    const account = await openApp(CONSENTED);
    await expect(page.getByText('What’s on your mind?')).toBeVisible();
    await getInput(page).fill('a'.repeat(2001));
    await expect(page.getByText('Use 2000 characters or fewer.')).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();

    const json = { error: { code: 'coach_unavailable', message: '' } };
    await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 503, json }));
    await sendQuestion(page, QUESTION);
    await expect(page.getByRole('alert')).toContainText(
      /The coach is unavailable.*999.*111.*Samaritans/,
    );
    await expect(getInput(page)).toHaveValue(QUESTION);
    await expect
      .poll(() => readStoredValue(page, account.credentials.account.id, 'device/coachDraft'))
      .toContain(QUESTION);
    await page.reload();
    await expect(getInput(page)).toHaveValue(QUESTION);
  },
);

test('renders no images and only listed links', TAG, async ({ page, openApp }) => {
  await openApp(CONSENTED);
  const suggestion = getButton(page, 'How do I start walking more?');
  await suggestion.waitFor();
  const imageUrl = new URL('/pixel.png', page.url()).href;
  await page.route(MESSAGES_URL, async (route) => {
    const json = await (await route.fetch()).json();
    json.reply.text = `![pixel](${imageUrl}) [secure](https://www.nhs.uk/a) [unlisted](https://example.test/a) [plain](http://example.test)
      [mail](mailto:a@example.test) [relative](//example.test) [tracker](/water)`;
    await route.fulfill({ json });
  });
  await suggestion.click();
  const reply = page.getByRole('article');
  await expect(reply.getByRole('link')).toHaveText(['secure', 'tracker']);
  expect(await reply.innerHTML()).not.toContain('pixel.png');
  await reply.getByRole('link', { name: 'secure' }).click();
  expect(await listOpenedUrls(page)).toEqual(['https://www.nhs.uk/a']);
  await reply.getByRole('link', { name: 'tracker' }).click();
  await expect(page).toHaveURL(/\/water$/);
});

test(
  'reports a reply, clears the conversation and withdraws permission',
  TAG,
  async ({ page, openApp }) => {
    const account = await openApp(CONSENTED);
    await sendQuestion(page, QUESTION);
    await getButton(page, 'Report this reply').click();
    await getButton(page, 'It’s wrong or unhelpful').click();
    await expect(page.getByText('Reported', { exact: true })).toBeVisible();

    await getButton(page, 'Coach options').click();
    await getButton(page, 'Clear conversation').click();
    await getButton(page, 'Clear').click();
    await expect(page.getByText('What’s on your mind?')).toBeVisible();
    await waitForBackgroundWork(page);
    await account.sendRequest('POST', '/coach/messages', {
      id: crypto.randomUUID(),
      text: QUESTION,
    });
    await page.clock.fastForward('01:00');
    await resumeApp(page);
    await expect(page.getByRole('article')).toHaveText([/This is a canned reply/]);

    await getButton(page, 'Coach options').click();
    await page.getByRole('button', { name: 'Turn off the coach' }).click();
    await expect(getButton(page, 'Agree and start')).toBeVisible();
    await expect
      .poll(() => account.listRecords('profile'))
      .toMatchObject([{ coachConsentAt: null }]);
  },
);

test(
  'shows the next user on the device nothing of the cached conversation or draft',
  TAG,
  async ({ page, openApp }) => {
    const account = await openApp(CONSENTED);
    await sendQuestion(page, QUESTION);
    await expect(page.getByRole('article')).toHaveCount(1);
    await account.sendRequest('POST', '/auth/logout');
    await sendQuestion(page, 'A private lunch draft');
    await getButton(page, 'Sign in again').click();

    // With the history unreachable, only a cache could supply messages.
    await page.route(MESSAGES_URL, (route) => route.abort());
    await submitLogin(page, await createAccount({ profile: CONSENTED.profile }));
    await getButton(page, 'Switch account').click();
    await page.getByRole('tab', { name: 'Ask' }).click();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await expect(page.getByText(QUESTION)).toHaveCount(0);
    await expect(getInput(page)).toHaveValue('');
  },
);

test('opens the import without the coach’s permission', TAG, async ({ page, openApp }) => {
  await openApp({ path: '/ask', profile: { coachConsentAt: null } });
  await page.getByRole('button', { name: 'Import history from CSV' }).click();
  await expect(page).toHaveURL(/\/import$/);
});
