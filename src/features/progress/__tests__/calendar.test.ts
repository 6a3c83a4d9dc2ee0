import * as fc from 'fast-check';

import { findDayIndex, getCalendarMetrics, getCellPosition } from '../calendar/calendarMetrics';
import {
  getCalendarPage,
  getMonthLabels,
  getShadeIndex,
  getShadeLabels,
} from '../calendar/calendarPage';

/** A Monday. */
const TODAY = '2027-01-11';
const PAGE_OPTIONS = { today: TODAY, firstWeekday: 1, weekCount: 3, pageIndex: 0 } as const;

test.each([
  { firstWeekday: 0, firstDate: '2026-12-27' },
  { firstWeekday: 1, firstDate: '2026-12-28' },
  { firstWeekday: 6, firstDate: '2026-12-26' },
] as const)(
  'three weeks that start on weekday $firstWeekday run from $firstDate to today',
  ({ firstWeekday, firstDate }) => {
    expect(getCalendarPage({ ...PAGE_OPTIONS, firstWeekday })).toMatchObject({
      firstDate,
      lastDate: TODAY,
    });
  },
);

test('the page before ends on the day before the latest page starts', () => {
  expect(getCalendarPage({ ...PAGE_OPTIONS, pageIndex: 1 })).toMatchObject({
    firstDate: '2026-12-07',
    lastDate: '2026-12-27',
  });
});

test('labels the week in which each month starts', () => {
  // The weeks start on 23 and 30 November, then on 7, 14, 21 and 28 December.
  expect(getMonthLabels(getCalendarPage({ ...PAGE_OPTIONS, weekCount: 8 }))).toEqual([
    { weekIndex: 1, label: 'Dec' },
    { weekIndex: 5, label: 'Jan' },
  ]);
});

test('moves the label of a month that starts in the last week to the left, so that it fits', () => {
  const page = getCalendarPage({ ...PAGE_OPTIONS, today: '2027-01-02' });

  expect(getMonthLabels(page)).toEqual([{ weekIndex: 1, label: 'Jan' }]);
});

test('shades each session count as the legend says', () => {
  const labels = [0, 1, 2, 3, 5, 6, 9, 10, 40].map(
    (count) => getShadeLabels()[getShadeIndex(count)],
  );

  expect(labels).toEqual(['0', '1–2', '1–2', '3–5', '3–5', '6–9', '6–9', '10+', '10+']);
});

test('the last cell ends at the corner of the calendar, at any width', () => {
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 640 }), (width) => {
      const metrics = getCalendarMetrics(width, 16);

      const { left, top } = getCellPosition(metrics, metrics.weekCount * 7 - 1);

      expect([left + metrics.cellSize, top + metrics.cellSize]).toEqual([
        expect.closeTo(width),
        expect.closeTo(metrics.height),
      ]);
    }),
  );
});

test('a touch in a cell selects its day', () => {
  const metrics = getCalendarMetrics(326, 16);
  fc.assert(
    fc.property(fc.nat(metrics.weekCount * 7 - 1), (dayIndex) => {
      const { left, top } = getCellPosition(metrics, dayIndex);

      expect(findDayIndex(metrics, { x: left + 5, y: top + 5 })).toBe(dayIndex);
    }),
  );
});
