import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { getLocalDate, shiftLocalDate } from '../localDate';
import { getCurrentStreak, getLongestStreak } from '../streak';

const TODAY = '2027-01-11';

test.each([
  { title: 'is 0 without sessions', dates: [], streak: 0 },
  { title: 'counts days that end today', dates: ['2027-01-10', '2027-01-11'], streak: 2 },
  { title: 'counts days that end yesterday', dates: ['2027-01-09', '2027-01-10'], streak: 2 },
  { title: 'is 0 after a whole day of rest', dates: ['2027-01-08', '2027-01-09'], streak: 0 },
  { title: 'stops at a day of rest', dates: ['2027-01-09', '2027-01-11'], streak: 1 },
  { title: 'counts a repeated date once', dates: [TODAY, TODAY], streak: 1 },
])('the current streak $title', ({ dates, streak }) => {
  expect(getCurrentStreak(dates, TODAY)).toBe(streak);
});

test.each([
  { title: 'is 0 without sessions', dates: [], streak: 0 },
  { title: 'can be an old one', dates: ['2026-05-01', '2026-05-02', TODAY], streak: 2 },
  { title: 'crosses the new year', dates: ['2026-12-31', '2027-01-01'], streak: 2 },
  { title: 'is broken by a missed leap day', dates: ['2024-02-28', '2024-03-01'], streak: 1 },
])('the longest streak $title', ({ dates, streak }) => {
  expect(getLongestStreak(dates)).toBe(streak);
});

test('the longest streak is the longest run of training days, in any order of dates', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('x', 'x', '-'), maxLength: 60 }), (calendar) => {
      const dates = [...calendar].flatMap((day, index) =>
        day === 'x' ? [shiftLocalDate(TODAY, -index)] : [],
      );

      const runLengths = calendar.split('-').map((run) => run.length);
      expect(getLongestStreak(dates)).toBe(Math.max(...runLengths));
    }),
  );
});

test('two sessions a minute apart, on either side of midnight, make a streak of 2', () => {
  const dates = [new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 0)].map((time) =>
    getLocalDate(time.getTime()),
  );

  expect(getCurrentStreak(dates, TODAY)).toBe(2);
});

/**
 * Both streaks of sessions that each start at `[timeZone, instant]`, as seen after the last one.
 * Runs in a child process, because setting `process.env.TZ` has no effect inside Jest.
 */
function getStreaksInTimeZones(sessions: [timeZone: string, instant: string][]) {
  const script = `
    const { getLocalDate } = require('./src/domain/localDate.ts');
    const { getCurrentStreak, getLongestStreak } = require('./src/domain/streak.ts');
    const dates = ${JSON.stringify(sessions)}.map(([timeZone, instant]) => {
      process.env.TZ = timeZone;
      return getLocalDate(Date.parse(instant));
    });
    const streaks = { current: getCurrentStreak(dates, dates.at(-1)), longest: getLongestStreak(dates) };
    console.log(JSON.stringify(streaks));`;
  const nodeArguments = ['--require', 'tsx/cjs', '--eval', script];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

test('the 23-hour day at the start of daylight saving continues a streak', () => {
  const streaks = getStreaksInTimeZones([
    ['America/New_York', '2026-03-07T23:50-05:00'],
    ['America/New_York', '2026-03-08T12:00-04:00'],
    ['America/New_York', '2026-03-09T00:10-04:00'],
  ]);

  expect(streaks).toEqual({ current: 3, longest: 3 });
});

test('the 25-hour day at the end of daylight saving counts once', () => {
  const streaks = getStreaksInTimeZones([
    ['America/New_York', '2026-11-01T00:10-04:00'],
    ['America/New_York', '2026-11-01T23:50-05:00'],
    ['America/New_York', '2026-11-02T09:00-05:00'],
  ]);

  expect(streaks).toEqual({ current: 2, longest: 2 });
});

test('a change of time zone keeps each session on the date on which it was played', () => {
  // In Los Angeles, the two Tokyo sessions would fall on 8 and 10 January.
  const streaks = getStreaksInTimeZones([
    ['Asia/Tokyo', '2027-01-09T08:00+09:00'],
    ['Asia/Tokyo', '2027-01-10T22:00+09:00'],
    ['America/Los_Angeles', '2027-01-11T20:00-08:00'],
  ]);

  expect(streaks).toEqual({ current: 3, longest: 3 });
});

test('a session dated tomorrow, after travel westward, leaves the current streak whole', () => {
  expect(getCurrentStreak(['2027-01-10', TODAY, '2027-01-12'], TODAY)).toBe(2);
});
