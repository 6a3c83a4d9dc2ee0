import { compareStreams, getAxisInterval, getMeanN, getMeanPercent, sumTotals } from '../progress';

const TODAY = '2027-01-11';
const DAY = { sessionCount: 3, maxN: 3, nSum: 8, percentSum: 239, durationMs: 200_000 };

test('the mean score rounds down, so 79.67 is not the 80 that raises the level', () => {
  expect(getMeanPercent(DAY)).toBe(79);
});

test('the mean level of 2-back, 3-back and 3-back is 2.67', () => {
  expect(getMeanN(DAY)).toBeCloseTo(2.67);
});

test('totals add up, except that the best level is a maximum', () => {
  const otherDay = { sessionCount: 1, maxN: 2, nSum: 2, percentSum: 50, durationMs: 66_000 };

  expect(sumTotals([DAY, otherDay])).toEqual({
    sessionCount: 4,
    maxN: 3,
    nSum: 10,
    percentSum: 289,
    durationMs: 266_000,
  });
});

test.each([
  { range: 7, dates: ['2027-01-09'], firstDate: '2027-01-05', lastDate: TODAY },
  { range: 30, dates: ['2027-01-09'], firstDate: '2026-12-13', lastDate: TODAY },
  { range: 365, dates: [], firstDate: '2026-01-12', lastDate: TODAY },
  { range: 'all', dates: ['2020-03-01', '2020-03-02'], firstDate: '2020-03-01', lastDate: TODAY },
  { range: 'all', dates: [TODAY], firstDate: '2027-01-05', lastDate: TODAY },
  { range: 7, dates: ['2027-01-12'], firstDate: '2027-01-05', lastDate: '2027-01-12' },
] as const)(
  'the axis of range $range with sessions on $dates runs from $firstDate to $lastDate',
  ({ range, dates, firstDate, lastDate }) => {
    const days = dates.map((localDate) => ({ ...DAY, localDate }));

    expect(getAxisInterval(range, days, TODAY)).toEqual({ firstDate, lastDate });
  },
);

describe('compareStreams', () => {
  const position = { stream: 'position', hits: 10, misses: 1, falseAlarms: 1 } as const;
  const audio = { stream: 'audio', hits: 29, misses: 50, falseAlarms: 21 } as const;

  test('scores the pooled counts, rounded down', () => {
    expect(compareStreams([position, audio]).map(({ percent }) => percent)).toEqual([83, 29]);
  });

  test('marks the lowest stream as the weakest', () => {
    expect(compareStreams([position, audio]).map(({ isWeakest }) => isWeakest)).toEqual([
      false,
      true,
    ]);
  });

  test('marks no stream when all are equal', () => {
    const streams = compareStreams([position, { ...position, stream: 'audio' }]);

    expect(streams.map(({ isWeakest }) => isWeakest)).toEqual([false, false]);
  });
});
