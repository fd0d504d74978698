import type { Page } from '@playwright/test';

/** Reloads as the wide preview, which has the app in a frame beside the watch and the widgets. */
export async function openWidePreview(page: Page) {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.reload();
  return {
    app: page.getByTitle('Cairnwell', { exact: true }).contentFrame(),
    watch: page.getByRole('region', { name: 'Watch' }),
    widgets: page.getByRole('region', { name: 'Widgets' }),
  };
}
