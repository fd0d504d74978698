import { calculateTrend } from '@cairnwell/core/measurements';
import { DAY_MS } from '@cairnwell/core/time';
import type { ChartData } from '../chartData';
import { createChartGeometry, findNearestTarget } from '../chartGeometry';
import { createSparklinePath } from '../sparklinePath';
import { estimateTextWidth } from '../textMetrics';
import { DECIMAL_AXIS_STEPS } from '../valueAxis';

const END_TIMESTAMP = Date.parse('2027-01-07T08:00Z');

/** One value a day, ending on 7 January 2027. */
function createData(values: number[], goalValue?: number): ChartData {
  const points = values.map((value, index) => ({
    value,
    timestamp: END_TIMESTAMP - (values.length - 1 - index) * DAY_MS,
    getDescription: () => ({ title: String(value), detail: '' }),
  }));
  const goal = goalValue === undefined ? undefined : { value: goalValue, label: 'Goal' };
  const axisFormat = { steps: DECIMAL_AXIS_STEPS, formatTick: (value: number) => `${value} kg` };
  return {
    endDate: '2027-01-07',
    series: { points, trend: calculateTrend(points), goal, axisFormat },
  };
}

function createFallingValues(count: number) {
  return Array.from({ length: count }, (_, index) => 107 - (18 * index) / count + Math.sin(index));
}

const getTexts = (labels: { text: string }[]) => labels.map(({ text }) => text);

describe.each([
  ['no', []],
  ['one', [90]],
  ['all-equal', Array<number>(30).fill(90)],
  ['extreme', [25, 350]],
  ...[8, 31, 75, 91, 400, 730, 7300].map((count): [string, number[]] => [
    `${count}`,
    createFallingValues(count),
  ]),
])('a chart of %s points', (_name, values) => {
  test.each([
    [326, 12],
    [256, 18],
    [256, 22],
  ])('fits %d pt with %d pt labels', (width, fontSize) => {
    const { dotsPath, trendPath, plot, pointTargets, valueLabels, timeRow } = createChartGeometry(
      createData(values),
      width,
      fontSize,
    );

    expect(dotsPath + trendPath).not.toMatch(/NaN|Infinity/);
    expect(
      pointTargets.filter(
        ({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
      ),
    ).toHaveLength(values.length);
    expect(valueLabels.length).toBeGreaterThanOrEqual(values.length === 0 ? 0 : 2);
    valueLabels.slice(1).forEach(({ position }, index) => {
      expect(valueLabels[index]!.position - position).toBeGreaterThan(fontSize * 1.4);
    });

    expect(timeRow.labels.length).toBeGreaterThan(0);
    const edges = timeRow.labels.flatMap(({ text, position }) =>
      [-0.5, 0.5].map((side) =>
        Math.abs(Math.round(position + side * estimateTextWidth(text, fontSize))),
      ),
    );
    expect([...edges, width]).toEqual([...edges, width].sort((first, second) => first - second));
  });
});

test('the axes are fitted to the data, with round ticks', () => {
  const { valueLabels, timeRow } = createChartGeometry(
    createData(createFallingValues(183)),
    326,
    12,
  );
  expect(getTexts(valueLabels)).toEqual(['90 kg', '95 kg', '100 kg', '105 kg']);
  expect(getTexts(timeRow.labels)).toEqual(['Aug', 'Sep', 'Oct', 'Nov', 'Dec', 'Jan']);
});

test('7,300 points are decimated, and an outlier survives', () => {
  const values = createFallingValues(7300);
  values[3000] = 130;
  const { dotsPath, pointTargets } = createChartGeometry(createData(values), 326, 12);
  expect(dotsPath.split('M').length).toBeLessThan(600);
  expect(dotsPath).toContain(`,${Math.round(pointTargets[3000]!.y * 10) / 10}a`);
});

test('a near goal is drawn, and a far one does not flatten the data', () => {
  expect(createChartGeometry(createData([100, 90], 85), 326, 12).goalY).toBeGreaterThan(150);
  expect(createChartGeometry(createData([100, 99], 70), 326, 12).goalY).toBeNull();
});

test('a touch selects the nearest point, or below the plot the nearest marker', () => {
  const marker = {
    timestamp: END_TIMESTAMP,
    isHollow: true,
    getDescription: () => ({ title: 'Skipped', detail: '' }),
  };
  const geometry = createChartGeometry({ ...createData([92, 91, 90]), markers: [marker] }, 326, 12);
  const getTitleAt = (x: number, y: number) =>
    findNearestTarget(geometry, { x, y })?.item.getDescription().title;
  expect([getTitleAt(0, 50), getTitleAt(326, 50), getTitleAt(0, 215)]).toEqual([
    '92',
    '90',
    'Skipped',
  ]);
});

test('a band shows the longest label that fits', () => {
  const bands = [
    [100, 96],
    [96, 84],
    [84, 0],
  ].map(([startDay, endDay]) => ({
    start: END_TIMESTAMP - startDay! * DAY_MS,
    end: END_TIMESTAMP - endDay! * DAY_MS,
    labels: ['2.5 mg', '2.5'],
  }));
  const { bandRow } = createChartGeometry(
    { ...createData(createFallingValues(101)), bands },
    326,
    12,
  );
  expect(bandRow.bands.map(({ label }) => label)).toEqual([undefined, '2.5', '2.5 mg']);
});

test('a sparkline is empty for one point and level for equal values', () => {
  expect(createSparklinePath(createData([90]).series.points)).toBe('');
  expect(createSparklinePath(createData([90, 90]).series.points)).toBe('M3,17L137,17');
});
