export const CAIRN_VIEW_BOX_SIZE = 48;

/** SVG ellipse attributes, bottom stone first. `npm run icons` draws the app icons from these. */
export const CAIRN_STONES = [
  { cx: 24, cy: 40.5, rx: 21, ry: 6.5, opacity: 1 },
  { cx: 23, cy: 27.5, rx: 15.5, ry: 5.2, opacity: 0.85, transform: 'rotate(-4 23 27.5)' },
  { cx: 25, cy: 16.5, rx: 11, ry: 4.4, opacity: 0.7, transform: 'rotate(5 25 16.5)' },
  { cx: 24, cy: 6.5, rx: 6.5, ry: 4, opacity: 0.55 },
];
