import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate } from '@/domain/localDate';
import {
  MIN_CHART_SESSION_COUNT,
  type DateInterval,
  type ProgressRange,
  type StreamTotals,
} from '@/domain/progress';

import {
  formatCount,
  formatDay,
  formatDuration,
  formatInteger,
  formatLevel,
  formatLocalDate,
  joinDetails,
} from './format';

/** "45 s", "12 min", "4.1 h", "412 h". Rounds down, so it never claims time that was not spent. */
export function formatTrainingTime(durationMs: number): string {
  if (durationMs === 0) return '0 min';
  if (durationMs < millisecondsInMinute) return formatDuration(durationMs);
  if (durationMs < millisecondsInHour)
    return `${Math.floor(durationMs / millisecondsInMinute)} min`;
  if (durationMs < 100 * millisecondsInHour)
    return `${Math.floor((durationMs * 10) / millisecondsInHour) / 10} h`;
  return `${formatInteger(Math.floor(durationMs / millisecondsInHour))} h`;
}

/** "5 – 11 Jan 2027" in one month, else "13 Dec 2026 – 11 Jan 2027". */
export function formatInterval({ firstDate, lastDate }: DateInterval): string {
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const firstPattern = isSameMonth ? 'd' : isSameYear ? 'd MMM' : 'd MMM yyyy';
  return `${formatLocalDate(firstDate, firstPattern)} – ${formatLocalDate(lastDate, 'd MMM yyyy')}`;
}

function formatSessionCount(sessionCount: number): string {
  return sessionCount === 0 ? 'No sessions' : formatCount(sessionCount, 'session');
}

export interface ChartSummary {
  dayCount: number;
  first: number;
  last: number;
  highest: number;
}

function describeValues(
  { dayCount, first, last, highest }: ChartSummary,
  formatValue: (value: number) => string,
): string {
  if (dayCount === 1) return `${formatValue(last)} on 1 training day.`;
  return (
    `From ${formatValue(first)} to ${formatValue(last)} over ` +
    `${formatCount(dayCount, 'training day')}. Highest: ${formatValue(highest)}.`
  );
}

const formatPercent = (percent: number): string => `${percent}%`;

export const progressStrings = {
  title: 'Progress',
  range: 'Time range',
  rangeName: (range: ProgressRange) => (range === 'all' ? 'All' : `${range} days`),
  mode: 'Mode',
  sessionCount: formatSessionCount,
  percent: formatPercent,
  noValue: '–',
  bestLevel: 'Best level',
  sessions: 'Sessions',
  sessionCountLabel: (sessionCount: number) => (sessionCount === 1 ? 'Session' : 'Sessions'),
  timeTrained: 'Time trained',

  emptyTitle: 'Your progress starts here',
  emptyMessage: `Charts need at least ${MIN_CHART_SESSION_COUNT} sessions. Then you’ll see your level and score day by day.`,
  start: 'Start a session',
  hintTitle: `Charts need at least ${MIN_CHART_SESSION_COUNT} sessions`,
  modeHint: (modeName: string, sessionCount: number) =>
    sessionCount === 0
      ? `You haven’t played ${modeName} yet.`
      : `One more session of ${modeName} and they appear here.`,
  rangeHint: (modeName: string, sessionCount: number, dayCount: number) =>
    `You played ${modeName} ${sessionCount === 0 ? 'before, but not' : 'only once'} in the last ${dayCount} days.`,
  showAllTime: 'Show all time',

  level: 'Level',
  score: 'Score',
  best: 'Best',
  average: 'Average',
  trend: 'Trend',
  threshold: 'Level up',
  dayReadout: (localDate: LocalDate, today: LocalDate, sessionCount: number) =>
    joinDetails(formatDay(localDate, today), formatSessionCount(sessionCount)),
  levelSummary: (summary: ChartSummary) =>
    `Chart of each day’s best level. ${describeValues(summary, formatLevel)}`,
  scoreSummary: (summary: ChartSummary) =>
    `Chart of each day’s average score. ${describeValues(summary, formatPercent)}`,

  streams: 'Streams',
  streamsCaption: 'The lowest one sets your score',
  weakest: 'Weakest',
  streamCounts: ({ stream, hits, misses, falseAlarms }: StreamTotals) =>
    joinDetails(
      formatCount(hits, 'hit'),
      formatCount(misses, 'miss', 'misses'),
      stream !== 'arithmetic' && formatCount(falseAlarms, 'false alarm'),
    ),

  trainingDays: 'Training days',
  allModes: 'All modes',
  currentStreak: 'Current streak',
  longestStreak: 'Longest streak',
  dayCount: (dayCount: number) => formatCount(dayCount, 'day'),
  earlierWeeks: 'Earlier weeks',
  laterWeeks: 'Later weeks',
  calendarSummary: (interval: DateInterval, trainedDayCount: number, dayCount: number) =>
    `Calendar, ${formatInterval(interval)}. Trained on ${trainedDayCount} of ${formatCount(dayCount, 'day')}.`,
} as const;
