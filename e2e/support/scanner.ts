import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { DEMO_PRODUCTS } from '../../dev/demoProducts';

const WRITER_PATH = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');

export function getDemoBarcode(namePart: string): string {
  const product = DEMO_PRODUCTS.find(({ name }) => name.includes(namePart));
  if (!product) throw new RangeError(`no demo product has namePart=${namePart}`);
  return product.barcode;
}

function emitCode([text, frameTimeMs]: readonly [string, number | undefined]): boolean {
  const { now } = performance;
  if (frameTimeMs !== undefined) performance.now = () => frameTimeMs;
  const isDelivered = window.cairnwellPreview.barcodeScanner.emitCode(text);
  performance.now = now;
  return isDelivered;
}

/**
 * Waits for the scanner, then delivers `text` as if it had been decoded. `frameTimeMs` sets the
 * monotonic time of the frame, so that the machine's speed cannot lengthen the gap between two.
 */
export function scanCode(page: Page, text: string, frameTimeMs?: number): Promise<void> {
  return expect.poll(() => page.evaluate(emitCode, [text, frameTimeMs] as const)).toBe(true);
}

/** Points the camera at an EAN-13 image, which the preview has to decode. */
export async function showBarcodeImage(page: Page, barcode: string): Promise<void> {
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(readFileSync(WRITER_PATH)).buffer },
  });
  const { image, error } = await writeBarcode(barcode, { format: 'EAN13', scale: 3 });
  if (!image) throw new Error(`cannot draw barcode=${barcode}: ${error}`);
  await page.evaluate(
    (url) =>
      window.cairnwellPreview.barcodeScanner.state.setState({ source: { type: 'image', url } }),
    `data:image/png;base64,${Buffer.from(await image.arrayBuffer()).toString('base64')}`,
  );
}
