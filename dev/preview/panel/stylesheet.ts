import { palettes, type ColorName } from '@/design';

export function getColor(name: ColorName): string {
  return `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`;
}

/** Sections use plain HTML elements, plus the classes `row` and `primary`. */
export const PANEL_STYLESHEET = `
.preview-page, .preview-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  background: ${getColor('background')};
}
.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  & > * { height: min(844px, 100vh - 48px); }
  & > iframe {
    width: 390px;
    border: 8px solid black;
    border-radius: 48px;
    box-shadow: 0 16px 48px #0003;
  }
  & > aside { width: 340px; overflow-y: auto; }
}
.preview-dialog {
  width: 380px;
  border: 0;
  border-radius: 20px;
  &::backdrop { background: #0008; }
}
.preview-panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  font: 14px/1.4 system-ui, sans-serif;
  color: ${getColor('text')};
  accent-color: ${getColor('accent')};
  h1 { margin: 0; font-size: 20px; }
  h2 { margin: 0; font-size: 15px; }
  p { margin: 0; color: ${getColor('textSecondary')}; }
  a { color: ${getColor('accent')}; font-weight: 600; }
  [role='alert'] { color: ${getColor('error')}; }
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    padding: 16px;
    border: 1px solid ${getColor('border')};
    border-radius: 16px;
    background: ${getColor('surface')};
  }
  .row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
  button, select, input, textarea {
    min-width: 0;
    padding: 8px 12px;
    border: 1px solid ${getColor('border')};
    border-radius: 10px;
    font: inherit;
    color: inherit;
    background: ${getColor('background')};
  }
  input[type='checkbox'] { width: 20px; height: 20px; margin: 0; }
  button { font-weight: 600; cursor: pointer; }
  button:active, button:disabled { opacity: 0.6; }
  .primary { border: 0; color: ${getColor('onAccent')}; background: ${getColor('accent')}; }
}`;
