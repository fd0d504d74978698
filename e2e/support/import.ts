import type { Page } from '@playwright/test';

export async function chooseImportFile(
  page: Page,
  name: string,
  text: string,
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text, encoding) });
}
