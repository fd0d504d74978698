import { randomUUID } from 'node:crypto';
import { getScheduledDoseId } from '@cairnwell/core/otherMedicines';
import { createManualVital } from '@cairnwell/core/vitals';
import {
  createAccount,
  doubleTap,
  expect,
  goOffline,
  goOnline,
  resumeApp,
  test,
  type AccountOptions,
} from './support';
import { getButton, listOpenedUrls, sendQuestion } from './support/coach';
import { failSecondPage, restoreChangeFeed } from './support/firstPull';
import { buildDose, WEEKLY_PLAN } from './support/medication';
import { launchSession } from './support/session';
import { createReading } from './support/weight';

const TAG = { tag: '@coach-answers' };
const PACK_ID = randomUUID();
const METFORMIN = { medicineId: randomUUID(), name: 'Metformin', amount: 500, unit: 'mg' } as const;

const createMedicineDose = (scheduledDate: string, scheduledTime: string) => ({
  ...METFORMIN,
  id: getScheduledDoseId(METFORMIN.medicineId, scheduledDate, scheduledTime),
  scheduledDate,
  scheduledTime,
  status: 'taken' as const,
  at: Date.parse(`${scheduledDate}T${scheduledTime}`),
  utcOffsetMinutes: 0,
  note: null,
});

const createBloodPressure = (date: string, value: number, diastolicMmHg: number) =>
  createManualVital({
    kind: 'bloodPressure',
    value,
    diastolicMmHg,
    pulseBpm: null,
    glucoseTiming: null,
    note: null,
    measuredAt: Date.parse(`${date}T08:00`),
    utcOffsetMinutes: 0,
  });

/** Doses are on Thursdays, and today is a Tuesday. */
const TREATMENT_ACCOUNT: AccountOptions = {
  now: '2027-03-16T13:30',
  hasAllTrackers: true,
  profile: { coachConsentAt: 1, weightUnit: 'kg' },
  records: {
    medicationPlan: [{ ...WEEKLY_PLAN, startDate: '2027-02-25' }],
    supplyPack: [
      {
        id: PACK_ID,
        drugName: 'Mounjaro',
        doseCount: 4,
        openedDate: '2027-02-25',
        useByDate: null,
        reorderLeadDays: 7,
        createdAt: 1,
      },
    ],
    doseEntry: ['02-25', '03-04', '03-11'].map((day) =>
      buildDose(`2027-${day}T09:00`, { packId: PACK_ID }),
    ),
    appointment: [{ date: '2027-03-23', time: '14:30', clinician: 'Nurse Okafor', createdAt: 1 }],
    weightReading: [
      createReading('2027-03-01', 90),
      createReading('2027-03-05', 89.6),
      createReading('2027-03-09', 89.2),
      createReading('2027-03-12', 88.5),
    ],
    medicineSchedule: [
      {
        ...METFORMIN,
        frequency: 'weekdays',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        times: ['08:00', '20:00'],
        startDate: '2027-03-01',
        remindersOn: false,
        createdAt: 0,
      },
    ],
    medicineDose: [
      createMedicineDose('2027-03-04', '08:00'),
      createMedicineDose('2027-03-04', '20:00'),
      createMedicineDose('2027-03-10', '08:00'),
      createMedicineDose('2027-03-16', '08:00'),
    ],
    vitalReading: [
      createBloodPressure('2027-03-04', 130, 84),
      createBloodPressure('2027-03-10', 126, 80),
      createBloodPressure('2027-03-15', 121, 78),
    ],
  },
};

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
    await expect(latestReply).toContainText('The Food tracker is turned off');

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
    ['How did I do this week?', /^Week \d+4 March to 10 March.*protein a day/],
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

test(
  'gives the same week and figures as the weekly review',
  { tag: ['@coach-answers', '@weekly-review'] },
  async ({ page, openApp }) => {
    await openApp({ ...TREATMENT_ACCOUNT, path: '/ask' });
    const latestReply = page.getByRole('article').last();
    await getButton(page, 'How did I do this week?').click();
    await expect(latestReply).toContainText(
      'Week 3 so far11 March to 16 March88.5 kg on average0.9 kg down on week 2',
    );

    const expectedFigures = [
      '89.4 kg',
      '0.6 kg down on week 1 · from 2 weigh-ins',
      '3 of 4 doses ticked',
      'Other medicines · 2 days logged · 5 unlogged days left out',
      '128/82 mmHg on average',
      'Blood pressure · 2 readings on 2 days',
    ];
    await sendQuestion(page, 'How did I do last week?');
    for (const figure of expectedFigures) await expect(latestReply).toContainText(figure);
    await getButton(page, 'Week 2').click();
    await expect(page.getByText('4–10 March', { exact: true })).toBeVisible();
    await expect(latestReply).toBeHidden();
    for (const figure of expectedFigures)
      await expect(page.getByText(figure).filter({ visible: true })).toHaveCount(1);
  },
);

test(
  'answers about stock, other medicines, readings and appointments',
  TAG,
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp({ ...TREATMENT_ACCOUNT, path: '/ask' });
    const replies = page.getByRole('article');
    await expect(page.getByText('What’s on your mind?')).toBeVisible();
    await goOffline(page);
    await doubleTap(getButton(page, 'More questions'));
    for (const [question, expectedText] of [
      ['When is my next appointment?', 'Tuesday 23 March, 14:30Nurse Okafor'],
      ['How many doses are left?', /1 dose left.*needed for 25 March.*reminder on 18 March/],
      ['What was my last blood pressure?', /121\/78 mmHgYesterday.*of 3 readings: 126\/81 mmHg/],
      ['Have I ticked my tablets today?', /1 of 2 doses tickedToday.*20:00.*Not ticked/],
    ] as const) {
      await getButton(page, question).click();
      await expect(replies.last()).toContainText(expectedText);
    }
    await expect(replies).toHaveText([
      /^Next appointment/,
      /^Stock/,
      /^Blood pressure/,
      /^Other medicines/,
    ]);

    const otherPage = await openSecondBrowser(account);
    await otherPage.getByRole('checkbox', { name: 'at 20:00 taken' }).click();
    await expect.poll(() => account.listRecords('medicineDose')).toHaveLength(5);
    await goOnline(page);
    await resumeApp(page);
    await expect(replies.last()).toContainText('2 of 2 doses ticked');

    for (const [question, expectedText] of [
      ['What was my last HbA1c?', 'HbA1cNo readings logged'],
      ['Was my last blood pressure OK?', 'I can’t advise on medicines or symptoms'],
      [
        'Have I ticked my tablets today? If not, should I take them now?',
        'I can’t advise on doses',
      ],
    ] as const) {
      await sendQuestion(page, question);
      await expect(replies.last()).toContainText(expectedText);
    }
  },
);

test('shows nothing of a tracker that is off', TAG, async ({ page, openApp }) => {
  await openApp({
    ...TREATMENT_ACCOUNT,
    path: '/ask',
    hasAllTrackers: false,
    profile: { coachConsentAt: 1, weightUnit: 'kg', enabledFeatures: ['weight'] },
  });
  const latestReply = page.getByRole('article').last();
  await sendQuestion(page, 'What was my last blood pressure?');
  await expect(latestReply).toContainText('The Readings tracker is turned off');
  await sendQuestion(page, 'How did I do last week?');
  await expect(latestReply).toContainText('Your week8 March to 14 March');
  await expect(latestReply).not.toContainText(/ticked|mmHg|Readings|medicines/);
  await expect(page.getByRole('button', { name: /\?$/ })).toHaveText([
    'How much have I lost?',
    'How did I do this week?',
  ]);
});
