import { escapeHtml } from '@cairnwell/core/report';
import { createTheme } from '../theme';
import { createChartGeometry } from './chartGeometry';
import { BAND_RADIUS, getLegendSymbol, listLegendEntries, listMarkPaths } from './chartMarks';
import { getMarkStyles } from './markStyles';
import { BASELINE_OFFSET_EM, estimateTextWidth } from './textMetrics';
import type { TimeSeriesChartProps } from './TimeSeriesChart';

const WIDTH = 740;
const FONT_SIZE = 12;
const LEGEND_HEIGHT = 22;
const LEGEND_GAP = 6;

/** `attributes` are in camel case, as react-native-svg takes them. */
function renderElement(tagName: string, attributes: object, text = ''): string {
  const attributeTexts = Object.entries(attributes).map(
    ([name, value]) =>
      `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeHtml(String(value))}"`,
  );
  return `<${tagName} ${attributeTexts.join(' ')}>${escapeHtml(text)}</${tagName}>`;
}

/** Returns what `TimeSeriesChart` draws as SVG markup for paper, in the light theme. */
export function renderChartSvg({ data, summary }: TimeSeriesChartProps): string {
  const theme = createTheme('light', 1);
  const marks = getMarkStyles(theme);
  const geometry = createChartGeometry(data, WIDTH, FONT_SIZE);
  const { bandRow, timeRow, height } = geometry;
  const latestPoint = geometry.pointTargets.at(-1);

  function renderLabel(text: string, x: number, centerY: number, textAnchor = 'middle'): string {
    const y = centerY + FONT_SIZE * BASELINE_OFFSET_EM;
    const fill = theme.colors.textSecondary;
    return renderElement('text', { x, y, textAnchor, fill, fontSize: FONT_SIZE }, text);
  }

  const elements = [
    ...listMarkPaths(geometry).map(([name, d]) => renderElement('path', { d, ...marks[name] })),
    ...geometry.valueLabels.map(({ text, position }) => renderLabel(text, 0, position, 'start')),
    ...timeRow.labels.map(({ text, position }) => renderLabel(text, position, timeRow.centerY)),
    ...bandRow.bands.flatMap(({ x, width, label = '' }) => [
      renderElement('rect', {
        x,
        y: bandRow.top,
        width,
        height: bandRow.height,
        rx: BAND_RADIUS,
        ...marks.band,
      }),
      renderLabel(label, x + width / 2, bandRow.top + bandRow.height / 2),
    ]),
  ];
  if (latestPoint) {
    const { x: cx, y: cy } = latestPoint;
    elements.push(renderElement('circle', { cx, cy, r: 5, ...marks.latestPoint }));
  }
  let legendX = geometry.plot.left;
  const legendY = height + LEGEND_HEIGHT / 2;
  for (const { mark, label } of listLegendEntries(data, geometry)) {
    const symbol = getLegendSymbol(mark);
    const transform = `translate(${legendX} ${legendY - symbol.height / 2})`;
    legendX += symbol.width + LEGEND_GAP;
    elements.push(
      renderElement('path', { d: symbol.path, transform, ...marks[mark] }),
      renderLabel(label, legendX, legendY, 'start'),
    );
    legendX += estimateTextWidth(label, FONT_SIZE) + 2 * LEGEND_GAP;
  }
  const viewBox = `0 0 ${WIDTH} ${height + LEGEND_HEIGHT}`;
  return `<svg viewBox="${viewBox}" role="img" aria-label="${escapeHtml(summary)}">${elements.join('')}</svg>`;
}
