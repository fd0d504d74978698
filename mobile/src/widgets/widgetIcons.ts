import type { WidgetKind } from './widgetCatalogue';

/** Outlines in a 24 by 24 box. The medication icon is a calendar, which reveals no treatment. */
const ICON_PATHS: Record<WidgetKind, string> = {
  medication:
    'M7 5h10a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM4 11h16M9 3v4M15 3v4',
  water: 'M12 3c3 4 6.5 7 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10 9 7 12 3z',
  weight:
    'M8 3h8a5 5 0 0 1 5 5v8a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5V8a5 5 0 0 1 5-5zM8 9q4-4 8 0M12 12l1-3',
};

/** Returns SVG markup, because a widget's bitmap renderer cannot draw React icon components. */
export function createWidgetIconSvg(kind: WidgetKind, color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[kind]}" fill="none" ${stroke}/></svg>`;
}
