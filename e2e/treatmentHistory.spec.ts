import { expect, goOffline, goOnline, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import {
  buildDose,
  fillPickerField,
  getNextDoseCard,
  WEEKLY_PLAN,
  WEEKLY_PLAN_RECORDS as records,
} from './support/medication';
import { shareSummary } from './support/progress';
import { listReminders } from './support/reminders';

test.describe('treatment history', { tag: '@treatment-history' }, () => {
  test('treatment is paused offline, resumed on another phone and finished', async ({
    page,
    openApp,
    openSecondBrowser,
  }) => {
    const account = await openApp({ records });
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Save dose');
    await expect(page.getByText('Dose logged. Next dose Monday 15 March, 09:00')).toBeVisible();
    await expect(getNextDoseCard(page)).toContainText(
      /Taken today, 11:0\dMounjaro 7.5 mg · next Monday 15\sMarch,\s09:00/,
    );

    await goOffline(page);
    await pressButton(page, 'Dose');
    await pressButton(page, 'Pause or finish');
    await pressButton(page, 'Pause treatment');
    await goOnline(page);
    await expect
      .poll(() => account.listRecords('medicationPlan'))
      .toMatchObject([{ endDate: '2027-03-08', endReason: 'paused' }]);

    const otherPage = await openSecondBrowser(account);
    await otherPage.clock.setSystemTime(new Date('2027-06-01T08:00'));
    await resumeApp(otherPage);
    await expect(getNextDoseCard(otherPage)).toContainText('Treatment paused');
    await pressButton(otherPage, 'Resume');
    await otherPage.getByRole('radio', { name: '5 mg', exact: true }).click();
    await pressButton(otherPage, 'Save plan');
    await expect(getNextDoseCard(otherPage)).toContainText('Today, 09:00Mounjaro 5 mg');

    await otherPage.clock.setSystemTime(new Date('2027-06-20T08:00'));
    await resumeApp(otherPage);
    await pressButton(otherPage, 'Next dose');
    await pressButton(otherPage, 'Pause or finish');
    await otherPage.getByRole('radio', { name: 'Finish' }).click();
    await pressButton(otherPage, 'Finish treatment');
    await expect(getNextDoseCard(otherPage)).toContainText('Treatment finished');
    await otherPage.getByRole('button', { name: /^Plan history/ }).click();
    await expect(otherPage.getByText('9 March to 31 May 12 weeks')).toBeVisible();
    await expect(
      otherPage.getByRole('button', { name: /^Mounjaro 5 mg, 1 June to 19 June/ }),
    ).toBeVisible();
  });

  test('a skip names yesterday’s missed tablet, and another can be chosen', async ({
    page,
    openApp,
  }) => {
    const plan = { ...WEEKLY_PLAN, form: 'tablet', intervalDays: 1, doseTime: '07:30' } as const;
    const account = await openApp({
      now: '2027-03-30T07:35',
      records: { medicationPlan: [plan], doseEntry: [buildDose('2027-03-28T07:30')] },
    });
    for (const date of ['Yesterday', 'Tomorrow']) {
      await pressButton(page, 'Log dose');
      await pressButton(page, 'I skipped this dose');
      const option = page.getByRole('radio', { name: date });
      if (date === 'Tomorrow') await option.click();
      await expect(option).toBeChecked();
      await page.getByRole('radio', { name: 'Unwell' }).click();
      await pressButton(page, 'Save as skipped');
      await expect(getNextDoseCard(page)).toContainText('Today, 07:30');
    }
    await expect
      .poll(() => account.listRecords('doseEntry'))
      .toMatchObject([{}, { plannedDate: '2027-03-29' }, { plannedDate: '2027-03-31' }]);
  });

  test('a backdated dose takes the medicine of its date, which can be corrected', async ({
    page,
    openApp,
  }) => {
    const wegovy = {
      ...WEEKLY_PLAN,
      id: crypto.randomUUID(),
      drugName: 'Wegovy',
      doseMg: 1,
      startDate: '2027-03-05',
    };
    const account = await openApp({
      records: { medicationPlan: [WEEKLY_PLAN, wegovy] },
      path: '/medication',
    });
    await pressButton(page, 'Log dose');
    await page.getByRole('button', { name: 'Change' }).click();
    await fillPickerField(page, 'Date', '2027-02-22');
    await page.getByRole('textbox', { name: 'Note' }).fill('Stung a little');
    await pressButton(page, 'Save dose');
    await pressButton(page, 'Dismiss');
    await page
      .getByRole('button', { name: /22 February.*Mounjaro 7.5 mg, Stung a little/ })
      .click();
    await page.getByRole('radio', { name: 'Wegovy' }).click();
    await page.getByRole('radio', { name: '1 mg', exact: true }).click();
    await pressButton(page, 'Save dose');
    await expect
      .poll(() => account.listRecords('doseEntry'))
      .toMatchObject([{ drugName: 'Wegovy', planId: wegovy.id, note: 'Stung a little' }]);
  });

  test('questions collected before a date reach Home, the reminder and the summary', async ({
    page,
    openApp,
  }) => {
    await openApp({ records, path: '/medication/reviews' });
    await pressButton(page, 'Add a question');
    await page.getByRole('textbox', { name: 'Your question' }).fill('Is <b>this</b> normal?');
    await pressButton(page, 'Save');
    await pressButton(page, 'Add an appointment');
    await fillPickerField(page, 'Date', '2027-03-12');
    await page.getByRole('textbox', { name: 'Who it is with' }).fill('Dr Shah');
    await pressButton(page, 'Save');
    await expect.poll(() => listReminders(page, 'appointment')).toEqual(['2027-03-11T10:00']);
    await page.goto('/');
    await pressButton(page, 'Your next appointment, Friday 12 March · Dr Shah · 1 question');
    await pressButton(page, /^Summary for your clinician/);
    const body = (await shareSummary(page)).locator('body');
    await expect(body).toContainText('Is <b>this</b> normal?');
    await expect(body).toContainText('1 dose taken. None skipped. 4 planned doses not logged.');
    await pressButton(page, 'Back');
    await page.getByRole('checkbox', { name: 'Asked: Is <b>this</b> normal?' }).click();
    await expect(page.getByRole('heading', { name: 'Questions you’ve asked' })).toBeVisible();
  });

  test('undoing an appointment’s removal returns its questions to it', async ({
    page,
    openApp,
  }) => {
    const id = crypto.randomUUID();
    const account = await openApp({
      records: {
        appointment: [{ id, date: '2027-04-16', clinician: 'Dr Shah', createdAt: 1 }],
        reviewQuestion: [{ text: 'Can I travel with it?', appointmentId: id, createdAt: 1 }],
      },
      path: '/medication/reviews',
    });
    await pressButton(page, /Dr Shah/);
    await pressButton(page, 'Remove');
    await pressButton(page, 'Undo');
    await expect
      .poll(() => account.listRecords('appointment'))
      .toMatchObject([{ id: expect.not.stringContaining(id) }]);
    const [appointment] = await account.listRecords('appointment');
    await expect
      .poll(() => account.listRecords('reviewQuestion'))
      .toMatchObject([{ appointmentId: appointment?.id }]);
  });

  test('the summary for a new provider fits one page after two years', async ({
    page,
    openApp,
  }) => {
    await openApp({ dayCount: 730, path: '/summary' });
    await page.getByRole('radio', { name: 'Changing provider' }).click();
    const documentPage = await shareSummary(page);
    await expect(documentPage.getByRole('heading', { level: 2 })).toHaveText([
      'Medication',
      'Recent pens and packs',
      'Overall',
      'Recent weights',
    ]);
    const pdf = await documentPage.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
});
