import { fileURLToPath } from 'node:url';

export type Variant = 'light' | 'dark' | 'high-contrast' | 'large-text';

export function getScreenshotPath(variant: Variant, name: string): string {
  return fileURLToPath(new URL(`../../screenshots/${variant}/${name}.png`, import.meta.url));
}
