import { createAccount, doubleTap, expect, goOffline, resumeApp, test } from './support';
import { getButton, listOpenedUrls, sendQuestion } from './support/coach';
import { failSecondPage, restoreChangeFeed } from './support/firstPull';
import { launchSession } from './support/session';
import { createReading } from './support/weight';

const TAG = { tag: '@coach-answers' };

test(
  'answers from the user’s records, and a refusal outranks a card',
  { tag: ['@coach-answers', '@journey'] },
  async ({ page, openApp }) => {
    const account = await openApp({
      path: '/ask',
      now: '2027-03-11T13:30',
      profile: { coachConsentAt: 1, weightUnit: 'kg', enabledFeatures: ['weight', 'medication'] },
      records: {
        weightReading: [
          createReading('2026-11-01', 99),
          createReading('2026-12-24', 95.04),
          createReading('2027-03-10', 89.76),
        ],
      },
    });
    const latestReply = page.getByRole('article').last();
    await sendQuestion(page, 'How much have I lost since Christmas?');
    const expectedCard = /5\.2 kg down24 December 2026 to 10 MarchWorked out on this phone$/;
    await expect(latestReply).toHaveText(expectedCard);
    await page.reload();
    await expect(latestReply).toHaveText(expectedCard);

    await sendQuestion(page, 'How much protein today?');
    await expect(latestReply).toContainText('Food is turned off');

    await sendQuestion(page, 'I missed Monday, when is my next dose?');
    await expect(latestReply).toContainText(/I can’t advise on doses.*111.*999/);
    await doubleTap(getButton(page, 'Save for my next review'));
    await expect(latestReply).toContainText('On your review list');
    await expect
      .poll(() => account.listRecords('reviewQuestion'))
      .toMatchObject([{ text: 'I missed Monday, when is my next dose?', isAsked: false }]);
    await getButton(page, 'Find the official leaflet').click();
    await page.getByRole('button', { name: 'NHS medicines A to Z' }).click();
    expect(await listOpenedUrls(page)).toEqual(['https://www.nhs.uk/medicines/']);
  },
);

test('answers suggested questions offline and without consent', TAG, async ({ page, openApp }) => {
  await openApp({
    path: '/ask',
    now: '2027-03-11T13:30',
    dayCount: 30,
    profile: { coachConsentAt: null },
  });
  await getButton(page, 'How much have I lost?').click();
  await expect(page.getByRole('article')).toContainText(' down');
  await goOffline(page);
  for (const [question, expectedText] of [
    ['When is my next dose?', /^Next dose.*Mounjaro/],
    ['Which side did I inject last?', /^Last injection site.*(left|right)/i],
    ['How much protein today?', /^Protein\d+ gToday/],
    ['How did I do this week?', /8 March to 11 March.*protein a day4 days logged/],
    ['How much have I lost?', /^Weight/],
  ] as const) {
    await getButton(page, question).click();
    await expect(page.getByRole('article').last()).toHaveText(expectedText);
    await expect(page.getByRole('article').last()).toBeInViewport();
  }
  await expect(page.getByRole('article')).toHaveCount(5);
});

test(
  'gives no figure during an incomplete first pull, but gives urgent help',
  TAG,
  async ({ page }) => {
    const account = await createAccount({ profile: { coachConsentAt: 1, weightUnit: 'kg' } });
    await account.putRecords({
      weightReading: [createReading('2026-05-04', 101), createReading('2026-06-04', 99)],
    });
    await account.putRecords({ weightReading: [createReading('2027-03-07', 86.6)] });
    await failSecondPage(page, 3);
    await launchSession(page, account);
    await page.goto('/ask');
    await getButton(page, 'How much have I lost?').click();
    await expect(page.getByRole('group', { name: 'Getting your records' })).toBeVisible();
    await sendQuestion(page, 'I need urgent help');
    await expect(page.getByRole('article')).toHaveText([/^Call 999/]);

    await restoreChangeFeed(page);
    await resumeApp(page);
    await expect(page.getByRole('article').first()).toContainText('14.4 kg down');
  },
);
