import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import {
  DEFAULT_REMINDER,
  getNextReminderTimeMs,
  getOrderedWeekdays,
  toggleWeekday,
} from '../reminder';

const WEEK_MS = 7 * 86_400_000;
const HOUR_MS = 3_600_000;

const buildReminder = (time, weekdays) => ({ enabled: true, time, weekdays });

/** 11 January 2027 is a Monday. */
const getJanuaryTimeMs = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

describe('getOrderedWeekdays', () => {
  test.each([
    [0, [0, 1, 2, 3, 4, 5, 6]],
    [1, [1, 2, 3, 4, 5, 6, 0]],
    [6, [6, 0, 1, 2, 3, 4, 5]],
  ])('starts at firstWeekday %i', (firstWeekday, expected) => {
    expect(getOrderedWeekdays(firstWeekday)).toEqual(expected);
  });
});

describe('toggleWeekday', () => {
  test('adds a weekday in ascending order', () => {
    expect(toggleWeekday(buildReminder('08:00', [1, 5]), 3).weekdays).toEqual([1, 3, 5]);
  });

  test('removes a selected weekday', () => {
    expect(toggleWeekday(buildReminder('08:00', [1, 5]), 1).weekdays).toEqual([5]);
  });

  test('never removes the last weekday', () => {
    const togglesArbitrary = fc.array(fc.nat(6), { maxLength: 30 });
    fc.assert(
      fc.property(togglesArbitrary, (toggles) => {
        const reminder = toggles.reduce(toggleWeekday, { ...DEFAULT_REMINDER, weekdays: [1] });
        expect(reminder.weekdays).not.toEqual([]);
      }),
    );
  });
});

describe('getNextReminderTimeMs', () => {
  test.each([
    ['today when the time is ahead', '12:01', [1, 2], getJanuaryTimeMs(11, 12, 1)],
    ['tomorrow when the time is now', '12:00', [1, 2], getJanuaryTimeMs(12, 12)],
    ['on the nearest selected weekday', '08:30', [0, 5], getJanuaryTimeMs(15, 8, 30)],
    ['next week when the only weekday has passed', '08:30', [1], getJanuaryTimeMs(18, 8, 30)],
  ])('is %s', (_title, time, weekdays, expectedMs) => {
    const nowMs = getJanuaryTimeMs(11, 12);

    expect(getNextReminderTimeMs(buildReminder(time, weekdays), nowMs)).toBe(expectedMs);
  });

  test('is a selected weekday within the next week', () => {
    const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    const nowArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
    fc.assert(
      fc.property(weekdaysArbitrary, nowArbitrary, (weekdays, nowMs) => {
        const timeMs = getNextReminderTimeMs(buildReminder('08:30', weekdays), nowMs);
        expect(weekdays).toContain(new Date(timeMs).getDay());
        expect(timeMs).toBeGreaterThan(nowMs);
        expect(timeMs).toBeLessThanOrEqual(nowMs + WEEK_MS + HOUR_MS);
      }),
    );
  });
});

describe('getNextReminderTimeMs in New York, on a Sunday with a daylight saving change', () => {
  /** A Jest worker cannot change its time zone, so a child process evaluates the rule. */
  function getNextTimeMs(time, now) {
    const script = `
      const { getNextReminderTimeMs } = require('./src/domain/reminder.ts');
      const reminder = ${JSON.stringify(buildReminder(time, [0]))};
      process.stdout.write(String(getNextReminderTimeMs(reminder, ${Date.parse(now)})));`;
    const env = { ...process.env, TZ: 'America/New_York' };
    return Number(execFileSync(process.execPath, ['--require=tsx/cjs', '--eval', script], { env }));
  }

  test.each([
    ['keeps the time in spring', '08:00', '2027-03-13T12:00-05:00', '2027-03-14T08:00-04:00'],
    ['keeps the time in autumn', '08:00', '2027-11-06T12:00-04:00', '2027-11-07T08:00-05:00'],
    ['delays a skipped time', '02:30', '2027-03-13T12:00-05:00', '2027-03-14T03:30-04:00'],
    ['counts a repeated time once', '01:30', '2027-11-07T01:45-04:00', '2027-11-14T01:30-05:00'],
  ])('%s', (_title, time, now, expected) => {
    expect(getNextTimeMs(time, now)).toBe(Date.parse(expected));
  });
});
