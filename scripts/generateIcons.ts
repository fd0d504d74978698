import path from 'node:path';
import sharp from 'sharp';
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE } from '@/design/cairnGeometry';
import { palettes } from '@/design/palettes';
import { ROOT_DIRECTORY } from './expoCli';

interface IconOptions {
  sizePx: number;
  /** Width of the mark as a fraction of the image's width. */
  markScale: number;
  color: string;
  /** Draws every stone opaque, for images that the system uses as an alpha mask. */
  isMask?: boolean;
  backgroundColor?: string;
}

const { light, dark } = palettes;

/** Keeps the mark inside the 66 dp circle that every Android launcher shows of a 108 dp layer. */
const adaptiveLayer = { sizePx: 1024, markScale: 0.42, color: light.onHeader };

const ICONS_BY_PATH: Record<string, IconOptions> = {
  'mobile/assets/icon.png': {
    sizePx: 1024,
    markScale: 0.66,
    color: light.onHeader,
    backgroundColor: light.header,
  },
  // watchOS masks its icon with a circle.
  'mobile/assets/watch-icon.png': {
    sizePx: 1024,
    markScale: 0.58,
    color: light.onHeader,
    backgroundColor: light.header,
  },
  'mobile/assets/adaptive-icon.png': adaptiveLayer,
  'mobile/assets/monochrome-icon.png': { ...adaptiveLayer, isMask: true },
  'mobile/assets/splash-light.png': { sizePx: 512, markScale: 1, color: light.accent },
  'mobile/assets/splash-dark.png': { sizePx: 512, markScale: 1, color: dark.accent },
  'mobile/assets/notification-icon.png': {
    sizePx: 96,
    markScale: 0.92,
    color: '#FFFFFF',
    isMask: true,
  },
};

function createEllipse(attributes: object): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<ellipse ${pairs.join(' ')}/>`;
}

function createSvg({ sizePx, markScale, color, isMask }: IconOptions): string {
  const extent = CAIRN_VIEW_BOX_SIZE / markScale;
  const origin = (CAIRN_VIEW_BOX_SIZE - extent) / 2;
  const viewBox = [origin, origin, extent, extent].join(' ');
  const ellipses = CAIRN_STONES.map((stone) =>
    createEllipse({ ...stone, fill: color, opacity: isMask ? 1 : stone.opacity }),
  );
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${ellipses.join('')}</svg>`;
}

for (const [outputPath, options] of Object.entries(ICONS_BY_PATH)) {
  const image = sharp(Buffer.from(createSvg(options)));
  // Flattening also removes the alpha channel, which the App Store rejects in an icon.
  if (options.backgroundColor) image.flatten({ background: options.backgroundColor });
  await image.png({ compressionLevel: 9 }).toFile(path.join(ROOT_DIRECTORY, outputPath));
  console.log(outputPath);
}
