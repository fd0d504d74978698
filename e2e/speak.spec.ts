import { toMealItem } from '@cairnwell/core/food';
import type { Page } from '@playwright/test';
import { expect, resumeApp, test } from './support';
import {
  createFoodEntry,
  expectServerFoods,
  getButton,
  getDraftNotice,
  getSearchField,
  readStoredDraft,
} from './support/food';

function getTranscriptField(page: Page) {
  return page.getByRole('textbox', { name: 'What you had' });
}

/** Grants the permission and sets what the next session hears. */
function prepareSpeech(
  page: Page,
  phrase: string,
  errorCode: 'noSpeech' | 'network' | null = null,
) {
  return page.evaluate(
    (script) => {
      window.cairnwellPreview.permissions.setStatus('microphone', 'granted');
      window.cairnwellPreview.speech.script.setState(script);
    },
    { phrase, errorCode },
  );
}

test(
  'a denied microphone gives an explainer, a settings link and typing',
  { tag: '@acceptance-08' },
  async ({ page, openApp }) => {
    const account = await openApp();
    await page.evaluate(() => window.cairnwellPreview.permissions.setNextAnswer('denied'));
    await getButton(page, 'Speak a meal').click();
    await expect(page.getByText('Cairnwell needs the microphone')).toBeVisible();
    await getButton(page, 'Continue').click();

    await expect(page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
    await getButton(page, 'Open settings').click();
    expect(await page.evaluate(() => window.cairnwellPreview.system.openedUrls.getState())).toEqual(
      ['app-settings:'],
    );
    await getTranscriptField(page).fill('a banana for breakfast');
    await getButton(page, 'Find foods').click();

    await prepareSpeech(page, '');
    await resumeApp(page);
    await expect(getButton(page, 'Say more')).toBeVisible();
    await getButton(page, 'Save to breakfast').click();
    await expectServerFoods(account, [{ name: 'Banana', meal: 'breakfast', viaVoice: false }]);
  },
);

test('recogniser errors and Cancel keep what was said', async ({ page, openApp }) => {
  await openApp();
  await prepareSpeech(page, '', 'noSpeech');
  await getButton(page, 'Speak a meal').click();
  await expect(page.getByRole('alert')).toContainText('We didn’t hear anything');

  await prepareSpeech(page, 'a banana', 'network');
  await getButton(page, 'Start').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(getTranscriptField(page)).toHaveValue('a banana');

  await prepareSpeech(page, 'an apple');
  await getButton(page, 'Say more').click();
  await expect(page.getByRole('dialog')).toContainText('an apple');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTranscriptField(page)).toHaveValue('a banana, an apple');
});

test('an empty, overlong or unmatched transcript and an oversized portion lose nothing', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/food/speak' });
  await getButton(page, 'Type instead').click();

  async function findFoods(transcript: string) {
    await getTranscriptField(page).fill(transcript);
    await getButton(page, 'Find foods').click();
    await expect(getTranscriptField(page)).toHaveValue(transcript);
  }

  await findFoods(' ');
  await expect(page.getByRole('alert')).toHaveText('Say or type at least one food.');
  await findFoods('rice,'.repeat(2000));
  await expect(page.getByRole('alert')).toContainText('That is 10,000 characters.');
  await findFoods('zorblat, 900 bananas');
  await expect(page.getByRole('alert')).toHaveText([
    'No match. Choose a food for this, or remove it.',
    'Choose a portion from 1 to 5,000 g or ml.',
  ]);
  await expect(getButton(page, 'Save to lunch')).toBeDisabled();

  await getButton(page, 'Choose a food for zorblat').click();
  await getSearchField(page).fill('apple');
  await getButton(page, 'Add Apple').click();
  await getButton(page, /^Portion of Banana/).click();
  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('90');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save to lunch').click();
  await expectServerFoods(account, [{ name: 'Apple' }, { name: 'Banana', grams: 90 }]);
});

test('a review survives a restart with its corrections, and is saved once to its own day', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await prepareSpeech(page, 'an apple and a banana for breakfast');
  await getButton(page, 'Speak a meal').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Remove Apple').click();
  await getButton(page, /^Portion of Banana/).click();
  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('93');
  await getButton(page, 'Done').click();
  await expect
    .poll(() => readStoredDraft(page, account, 'spokenMealDraft'))
    .toContain('"grams":93');

  await page.clock.setSystemTime('2027-03-09T19:00Z');
  await page.goto('/');
  await getButton(page, 'Speak a meal').click();
  await expect(getDraftNotice(page)).toContainText('It’s for breakfast on Monday 8 March.');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save to breakfast').click();
  await expectServerFoods(account, [
    { name: 'Banana', grams: 93, viaVoice: true, at: Date.parse('2027-03-08T08:00Z') },
  ]);

  await page.goto('/food/speak');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(getDraftNotice(page)).toHaveCount(0);
});

test('words heard before a restart are kept, and discarded words are not', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const readDraft = () => readStoredDraft(page, account, 'spokenMealDraft');
  await prepareSpeech(page, 'a banana');
  await getButton(page, 'Speak a meal').click();
  await expect.poll(readDraft).toContain('a banana');
  await page.reload();
  await expect(getTranscriptField(page)).toHaveValue('a banana');

  await prepareSpeech(page, 'an apple');
  await getButton(page, 'Say more').click();
  await expect.poll(readDraft).toContain('a banana, an apple');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect.poll(readDraft).toContain('"transcript":"a banana"');

  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await expect(getTranscriptField(page)).toHaveValue('');
  await expect(getDraftNotice(page)).toBeHidden();
  await expect.poll(readDraft).not.toContain('banana');
});

test('a typed transcript is restored instead of the permission explainer', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/food/speak' });
  await getButton(page, 'Type instead').click();
  await getTranscriptField(page).pressSequentially('two eggs');
  await expect.poll(() => readStoredDraft(page, account, 'spokenMealDraft')).toContain('two eggs');
  await page.goto('/');
  await getButton(page, 'Speak a meal').click();
  await expect(getDraftNotice(page)).toContainText('It’s for lunch today.');
  await expect(getTranscriptField(page)).toHaveValue('two eggs');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Speak a meal').click();
  await expect(getButton(page, 'Type instead')).toBeVisible();
});

test('a removed food stays removed after Say more', async ({ page, openApp }) => {
  const account = await openApp();
  await prepareSpeech(page, 'a banana');
  await getButton(page, 'Speak a meal').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Remove Banana').click();
  await prepareSpeech(page, 'an apple');
  await getButton(page, 'Say more').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Save to lunch').click();
  await expectServerFoods(account, [{ name: 'Apple' }]);
});

test(
  'a saved meal and a food left out are saved to the spoken day',
  { tag: '@packaged-food' },
  async ({ page, openApp }) => {
    const items = ['Nan’s stew', 'Herb dumpling'].map((name) =>
      toMealItem({ ...createFoodEntry(name, 'lunch', '2027-03-01T12:00'), id: name, updatedAt: 0 }),
    );
    const account = await openApp({ records: { savedMeal: [{ name: 'Work lunch', items }] } });
    await prepareSpeech(page, 'yesterday for dinner my work lunch, no crisps');
    await getButton(page, 'Speak a meal').click();
    await getButton(page, 'Stop').click();
    await expect(page.getByRole('group', { name: '“crisps”' })).toContainText('Left out');
    await getButton(page, 'Include crisps').click();
    await getButton(page, 'Save to dinner').click();
    await expect
      .poll(async () =>
        (await account.listRecords('foodEntry')).map(({ name, at }) => [name, at]).sort(),
      )
      .toEqual(
        ['Crisps', 'Herb dumpling', 'Nan’s stew'].map((name) => [
          name,
          Date.parse('2027-03-07T18:30Z'),
        ]),
      );
  },
);

test(
  'Change keeps the amount, and an unusual amount is confirmed first',
  { tag: '@packaged-food' },
  async ({ page, openApp }) => {
    const account = await openApp();
    await prepareSpeech(page, '400 g of oats');
    await getButton(page, 'Speak a meal').click();
    await getButton(page, 'Stop').click();
    await expect(getButton(page, 'Save to lunch')).toBeDisabled();
    await getButton(page, 'Yes, that’s right').click();
    await getButton(page, /^Change Porridge oats/).click();
    await getSearchField(page).fill('overnight oats');
    await getButton(page, 'Add Overnight oats').click();
    await getButton(page, 'Save to lunch').click();
    await expectServerFoods(account, [{ name: 'Overnight oats', grams: 400 }]);
  },
);
