import * as fc from 'fast-check';

import { createRange } from '@/domain/arrays';
import { shiftLocalDate } from '@/domain/localDate';
import { getAxisInterval, type DailyTotals, type ProgressRange } from '@/domain/progress';

import { layOutChart, PLOT_HEIGHT } from '../charts/chartLayout';
import { createChartModels, getLevelTicks } from '../charts/chartModel';
import { findNearestIndex, getMovingAverage } from '../charts/chartSeries';
import { getDateTicks } from '../charts/dateTicks';

const TODAY = '2027-01-11';

/** Inside the insets of 8, the plot is 290 wide and 124 high: 10 a day over 30 days. */
const WIDTH = 306;

function buildDay(daysAgo: number, n = 3, percent = 50): DailyTotals {
  const localDate = shiftLocalDate(TODAY, -daysAgo);
  return { localDate, sessionCount: 1, maxN: n, nSum: n, percentSum: percent, durationMs: 0 };
}

function layOutCharts(days: DailyTotals[], range: ProgressRange = 30) {
  const { level, score } = createChartModels(days, getAxisInterval(range, days, TODAY));
  return { level: layOutChart(level, WIDTH), score: layOutChart(score, WIDTH) };
}

test('positions days by their date, not by their index', () => {
  const { score } = layOutCharts([buildDay(5, 3, 0), buildDay(1, 3, 50), buildDay(0, 3, 100)]);

  expect(score.linePath).toBe('M248,132L288,70L298,8');
});

test('draws a flat level through the middle of the plot', () => {
  expect(layOutCharts([buildDay(1), buildDay(0)]).level.linePath).toBe('M288,70L298,70');
});

test('marks the best and the mean level of a single day', () => {
  const { level } = layOutCharts([{ ...buildDay(0), sessionCount: 2, nSum: 5 }]);

  expect(level).toMatchObject({ markers: [{ value: 3 }], secondaryMarkers: [{ value: 2.5 }] });
});

test('replaces the line across a gap of more than a week with a dotted one', () => {
  const { level } = layOutCharts([29, 22, 14, 13].map((daysAgo) => buildDay(daysAgo)));

  expect(level).toMatchObject({ linePath: 'M8,70L78,70M158,70L168,70', gapPath: 'M78,70L158,70' });
});

describe('2,500 days', () => {
  const days = createRange(2500).map((index) =>
    buildDay(2499 - index, 3, index === 1250 ? 100 : 50),
  );

  test('get a trend of 41 points', () => {
    expect(layOutCharts(days, 'all').score.linePath.split('L')).toHaveLength(41);
  });

  test('keep the peak of a single day', () => {
    expect(layOutCharts(days, 'all').score.densePath).toContain('L153.1,8L');
  });

  test('take at most two points per pixel', () => {
    expect(layOutCharts(days, 'all').score.densePath.split('L').length).toBeLessThan(2 * WIDTH);
  });
});

test('keeps every coordinate inside the plot', () => {
  const dayArbitrary = fc.tuple(fc.nat(3000), fc.integer({ min: 1, max: 12 }), fc.nat(100));
  const daysArbitrary = fc.uniqueArray(dayArbitrary, {
    selector: ([daysAgo]) => daysAgo,
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(daysArbitrary, (tuples) => {
      const days = tuples.sort(([left], [right]) => right - left).map((day) => buildDay(...day));

      const coordinates = Object.values(layOutCharts(days, 'all'))
        .flatMap((layout) => [layout.linePath, layout.secondaryPath, layout.densePath])
        .flatMap((path) => path.split(/[MLZ]/).filter(Boolean))
        .map((pair) => pair.split(',').map(Number));

      const isInside = ([x, y]: number[]) => x > 0 && x < WIDTH && y > 0 && y < PLOT_HEIGHT;
      expect(coordinates.filter((point) => !isInside(point))).toEqual([]);
    }),
  );
});

test('the moving average covers the neighbors of each sample, and ends on the last day', () => {
  const points = [1, 2, 6, 3, 8, 4].map((value, dayNumber) => ({ dayNumber, value }));

  expect(getMovingAverage(points, 2)).toEqual([
    { dayNumber: 0, value: 3 },
    { dayNumber: 2, value: 4 },
    { dayNumber: 4, value: 5.25 },
    { dayNumber: 5, value: 5 },
  ]);
});

test.each([
  { dayNumber: -5, index: 0 },
  { dayNumber: 14.9, index: 1 },
  { dayNumber: 15.1, index: 2 },
  { dayNumber: 99, index: 2 },
])(
  'a touch at day $dayNumber of days 0, 10 and 20 selects index $index',
  ({ dayNumber, index }) => {
    const points = [0, 10, 20].map((day) => ({ dayNumber: day, value: 1 }));

    expect(findNearestIndex(points, dayNumber)).toBe(index);
  },
);

test.each([
  { lowestN: 1, highestN: 1, ticks: [1, 2] },
  { lowestN: 2.5, highestN: 4, ticks: [2, 3, 4, 5] },
  { lowestN: 12, highestN: 12, ticks: [11, 12] },
  { lowestN: 2, highestN: 9, ticks: [1, 3, 6, 9, 12] },
])('levels $lowestN to $highestN get the ticks $ticks', ({ lowestN, highestN, ticks }) => {
  expect(getLevelTicks(lowestN, highestN)).toEqual(ticks);
});

test.each([
  { firstDate: '2027-01-05', width: 288, labels: 'Tue, Wed, Thu, Fri, Sat, Sun, Today' },
  { firstDate: '2027-01-05', width: 218, labels: 'Tue, Thu, Sat, Today' },
  { firstDate: '2026-12-13', width: 218, labels: '13 Dec, 23 Dec, 1 Jan, Today' },
  { firstDate: '2021-01-11', width: 288, labels: 'Jan 2021, Jan 2023, Jan 2025, Today' },
])('labels an axis from $firstDate, $width wide, $labels', ({ firstDate, width, labels }) => {
  const ticks = getDateTicks({ firstDate, lastDate: TODAY }, TODAY, width);

  expect(ticks.map(({ label }) => label).join(', ')).toBe(labels);
});
