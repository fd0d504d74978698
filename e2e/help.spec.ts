import { expect, goOffline, test, waitForLaunch } from './support';

test(
  'opens offline from Ask and Settings, with each service one tap away',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    await openApp();
    await goOffline(page);
    await page.getByRole('tab', { name: 'Ask' }).click();
    await page.getByRole('button', { name: 'Urgent help', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'In an emergency' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Help, Urgent care' }).click();

    const expectedUrls = {
      'Call 999': 'tel:999',
      'NHS 111': 'tel:111',
      'Phone First': 'https://online.hscni.net/our-work/no-more-silos/phone-first-faqs/',
      Samaritans: 'tel:116123',
      Lifeline: 'tel:08088088000',
      'Beat England': 'tel:08088010677',
      'Beat Scotland': 'tel:08088010432',
      'Beat Wales': 'tel:08088010433',
      'Beat Northern Ireland': 'tel:08088010434',
      'Yellow Card': 'https://yellowcard.mhra.gov.uk',
    };
    // The preview would open each address in a new tab.
    await page.evaluate(() => {
      window.open = () => null;
    });
    for (const name of Object.keys(expectedUrls)) await page.getByRole('button', { name }).click();
    expect(await page.evaluate(() => window.cairnwellPreview.system.openedUrls.getState())).toEqual(
      Object.values(expectedUrls),
    );
  },
);

test('with medication off, Help and export name no medicine, and the export keeps its doses', async ({
  page,
  openApp,
}) => {
  const medicationPattern = /dose|medicine|medication/i;
  await openApp({ dayCount: 14, profile: { enabledFeatures: ['weight'] }, path: '/help' });
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'NHS 111' })).toBeVisible();
  await expect(page.getByText('For questions about your health')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(medicationPattern);

  await page.goto('/profile/export');
  await waitForLaunch(page);
  await expect(page.getByText(/^Your weights, .* even from a tracker that is off/)).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(medicationPattern);
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  await expect
    .poll(() =>
      page.evaluate(() => window.cairnwellPreview.fileSharing.sharedFiles[0]?.content ?? ''),
    )
    .toContain(',mg,Mounjaro,taken');
});
