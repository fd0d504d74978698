import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser';
import { getScreenshotPath } from './screenshotPath';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));
const INPUT_PATHS = [
  getScreenshotPath('light', 'home'),
  getScreenshotPath('light', 'progress'),
  getScreenshotPath('dark', 'dose'),
  getScreenshotPath('light', 'food'),
  getScreenshotPath('high-contrast', 'home-simple'),
];
const GAP = 20;
const CORNER_RADIUS = 30;
const MAX_BYTE_COUNT = 400_000;

test('README strip', async () => {
  const { width, height } = PHONE_CONTEXT_OPTIONS.viewport;
  const size = `width="${width}" height="${height}"`;
  const mask = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS}"/></svg>`);
  const layers = await Promise.all(
    INPUT_PATHS.map(async (path, index) => ({
      input: await sharp(path)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const output = await sharp({
    create: {
      width: GAP + layers.length * (width + GAP),
      height: height + 2 * GAP,
      channels: 3,
      background: '#CFD8D6',
    },
  })
    .composite(layers)
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
  expect(output.size).toBeLessThan(MAX_BYTE_COUNT);
});
