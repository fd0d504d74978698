import { palettes } from '@/design';
import { fontFamilies } from '@/design/tokens';
import { getColor } from './stylesheet';

const { dark } = palettes;

/** The Home Screen and the watch. */
export const DEVICE_STYLESHEET = `
.preview-panel :is(.home-screen, .watch) {
  font-family: ${fontFamilies.regular}, sans-serif;
  font-synthesis: none;
  line-height: 1.25;
  b, strong, h3, time, button { font-family: ${fontFamilies.bold}, sans-serif; }
  strong { display: block; font-size: 20px; }
  progress {
    display: block;
    width: 100%;
    height: 6px;
    margin-top: 6px;
    overflow: hidden;
    border: 0;
    border-radius: 3px;
    appearance: none;
    background: ${getColor('track')};
    &::-webkit-progress-bar { background: none; }
    &::-webkit-progress-value { background: currentColor; }
    &::-moz-progress-bar { background: currentColor; }
  }
}
.preview-panel .home-screen {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  margin: 0 -12px -12px;
  padding: 12px;
  border-radius: 12px;
  background: linear-gradient(160deg, ${dark.header}, ${palettes.light.water});
  .widget {
    display: grid;
    align-content: space-between;
    box-sizing: border-box;
    aspect-ratio: 1;
    padding: 12px;
    border-radius: 22px;
    font-weight: 400;
    text-decoration: none;
    color: ${getColor('text')};
    background: ${getColor('surface')};
    b { display: flex; align-items: center; gap: 6px; }
    img { width: 18px; }
    span, small { font-size: 12px; color: ${getColor('textSecondary')}; }
    span { display: block; margin-top: 2px; }
    small { font-size: 11px; }
  }
}
.preview-panel .watch {
  position: relative;
  justify-self: center;
  color-scheme: dark;
  padding: 12px;
  border: 4px solid #48484a;
  border-radius: 54px;
  color: ${dark.text};
  background: black;
  &::after {
    content: '';
    position: absolute;
    inset: 56px -14px auto auto;
    width: 10px;
    height: 44px;
    border-radius: 0 5px 5px 0;
    background: #48484a;
  }
  .watch-screen {
    display: grid;
    align-content: start;
    gap: 6px;
    width: 198px;
    height: 242px;
    overflow-y: auto;
    scrollbar-width: none;
    border-radius: 38px;
    text-align: center;
    &::after { content: ''; height: 12px; }
  }
  time { padding: 8px 20px 2px; text-align: right; font-weight: 600; }
  h3 { margin: 0; font-size: 13px; color: ${dark.accent}; }
  p { font-size: 13px; }
  [role='timer'] { font-size: 34px; color: ${dark.movement}; }
  [role='group'] {
    display: grid;
    gap: 4px;
    padding: 10px;
    border-radius: 18px;
    text-align: left;
    background: ${dark.surface};
  }
  button, select { min-height: 44px; border-radius: 22px; font-size: 16px; }
  button { margin-top: 2px; border: 0; }
  button:not(.primary) { color: ${dark.accent}; background: ${dark.accentContainer}; }
}`;
