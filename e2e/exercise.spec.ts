import type { Page } from '@playwright/test';
import { API_URL, doubleTap, expect, goOffline, goOnline, test } from './support';
import { pressButton } from './support/accountSteps';
import {
  addHealthSamples,
  createScaleSample,
  createWalkSample,
  runHealthImport,
  setHealthPermission,
} from './support/health';

const TAGS = { tag: '@exercise' };

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

test(
  'a strength session survives a restart, syncs exactly and prefills the next',
  { tag: ['@exercise', '@journey'] },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp();
    await goOffline(page);
    await pressButton(page, 'Record a workout');
    await page.getByRole('radio', { name: 'Strength' }).click();
    await pressButton(page, 'Start strength session');
    await pressButton(page, 'Add an exercise');
    await pressButton(page, 'Squat');
    await page.getByRole('checkbox', { name: 'Squat, set 1' }).click();
    await expect(page.getByText('Enter 1 to 1,000 reps.')).toBeVisible();
    await getTextbox(page, 'Reps, Squat, set 1').fill('10');
    await getTextbox(page, 'kg, Squat, set 1').fill('12.5');
    await pressButton(page, 'Add set, Squat');
    await getTextbox(page, 'kg, Squat, set 2').fill('8.75');
    await pressButton(page, 'Add an exercise');
    await getTextbox(page, 'Find or name one').fill('Wall press');
    await page.getByRole('button', { name: 'Add “Wall press”' }).click();
    await getTextbox(page, 'Reps, Wall press, set 1').fill('12');
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    for (const checkbox of await page.getByRole('checkbox').all()) await doubleTap(checkbox);

    await page.clock.fastForward('20:00');
    await pressButton(page, 'Back');
    await expect(page.getByText('Strength session in progress')).toBeVisible();
    await page.reload();
    await pressButton(page, 'Open workout');
    await pressButton(page, 'Finish');
    await expect(getTextbox(page, 'Duration')).toHaveValue(/^2\d$/);
    await doubleTap(page.getByRole('button', { name: 'Save session' }));
    await expect(page.getByText('10 × 12.5 kg, 10 × 8.75 kg')).toBeVisible();
    await goOnline(page);
    await expect
      .poll(() => account.listRecords('workout'))
      .toMatchObject([
        {
          type: 'strength',
          exercises: [
            { name: 'Squat', sets: [{ loadKg: 12.5 }, { loadKg: 8.75 }] },
            { name: 'Wall press', sets: [{ repetitionCount: 12, loadKg: null }] },
          ],
        },
      ]);

    const secondPage = await openSecondBrowser(account);
    await secondPage.goto('/movement/strength');
    await pressButton(secondPage, 'Add an exercise');
    await pressButton(secondPage, 'Wall press');
    await expect(getTextbox(secondPage, 'Reps, Wall press, set 1')).toHaveValue('12');
  },
);

test('a session is edited and repeated', TAGS, async ({ page, openApp }) => {
  await openApp({ dayCount: 4, path: '/movement' });
  await page.getByRole('button', { name: /^Strength, / }).click();
  await pressButton(page, 'Edit sets');
  await getTextbox(page, 'kg, Deadlift, set 3').fill('27.5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Repeat this session');
  await page.getByRole('checkbox', { name: 'Deadlift, set 3' }).click();
  await pressButton(page, 'Finish');
  await expect(page.getByText('8 sets aren’t ticked')).toBeVisible();
  await getTextbox(page, 'Duration').fill('10');
  await pressButton(page, 'Save session');
  await pressButton(page, 'Deadlift, 10 × 27.5 kg');
  await expect(page.getByText('Your best set in 2 sessions')).toBeVisible();
});

test(
  'one walk from two sources counts once until it is separated, and an edit keeps the original',
  TAGS,
  async ({ page, openApp }) => {
    await openApp({ path: '/movement' });
    await addHealthSamples(page, [
      createWalkSample('a', '08:00'),
      { ...createWalkSample('b', '08:01'), source: 'com.strava', sourceLabel: 'Strava' },
    ]);
    await setHealthPermission(page, 'granted');
    await page.getByRole('button', { name: 'weekly target' }).click();
    await getTextbox(page, 'Exercise of any kind').fill('150');
    await pressButton(page, 'Save');
    await expect(page.getByRole('group', { name: 'Minutes, 30 of 150' })).toBeVisible();

    await page
      .getByRole('button', { name: /Strava and Fitness band|Fitness band and Strava/ })
      .click();
    await pressButton(page, 'Edit');
    await getTextbox(page, 'Distance').fill('800');
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toContainText('an average of 1,600 mph');
    await pressButton(page, 'Go back');
    await getTextbox(page, 'Distance').fill('2');
    await pressButton(page, 'Save');
    await expect(page.getByText(/Originally: Walk · .* · 30 min · 1.55\smi/)).toBeVisible();

    await page.getByRole('button', { name: 'Count separately' }).click();
    await expect(page.getByRole('button', { name: 'Count as one workout' })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText('2 workouts · 1 h · 3.6 mi')).toBeVisible();
  },
);

test(
  'readings that arrived while their source was off stay out on another device',
  TAGS,
  async ({ page, openApp, openSecondBrowser }) => {
    const samples = [createScaleSample('a', 'bodyFat', 33), createScaleSample('b', 'bodyFat', 32)];
    const account = await openApp({ path: '/sources' });
    const sourceSwitch = page.getByRole('switch', { name: 'Body fat from Smart scales' });
    await addHealthSamples(page, samples.slice(0, 1));
    await setHealthPermission(page, 'granted');
    await sourceSwitch.click();
    await addHealthSamples(page, samples.slice(1));
    await runHealthImport(page);
    await sourceSwitch.click();
    await expect
      .poll(() => account.listRecords('sourceSetting'))
      .toMatchObject([{ importEnabled: true, disabledPeriods: [{}] }]);

    const secondPage = await openSecondBrowser(account);
    await addHealthSamples(secondPage, samples);
    await setHealthPermission(secondPage, 'granted');
    await runHealthImport(secondPage);
    await expect(secondPage.getByText('1 reading', { exact: true })).toBeVisible();
  },
);

test(
  'an import continues while the API hangs, and names what it left out',
  TAGS,
  async ({ page, openApp }) => {
    await openApp({ path: '/sources', profile: { enabledFeatures: ['movement'] } });
    await page.route(`${API_URL}/**`, () => undefined);
    await addHealthSamples(page, [{ ...createWalkSample('a', '08:00'), type: 'yoga' }]);
    await setHealthPermission(page, 'granted');
    await expect(page.getByText('1 workout', { exact: true })).toBeVisible();
    await pressButton(page, 'Import now');
    await expect(page.getByText('Nothing was imported for Weight')).toBeVisible();
  },
);
