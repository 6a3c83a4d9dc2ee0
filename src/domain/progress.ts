import { shiftLocalDate, type LocalDate } from './localDate';
import { getStreamPercent, type OutcomeCounts } from './scoring';
import type { Stream } from './streams';

export const PROGRESS_RANGES = [7, 30, 365, 'all'] as const;

/** A number of days that ends today, or all time. */
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

export const MIN_CHART_SESSION_COUNT = 2;

/** Both dates are included. */
export interface DateInterval {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface SessionTotals {
  sessionCount: number;
  maxN: number;
  nSum: number;
  /** The sum of the sessions' overall scores, each as a whole percentage. */
  percentSum: number;
  durationMs: number;
}

export interface DailyTotals extends SessionTotals {
  localDate: LocalDate;
}

export interface StreamTotals extends Omit<OutcomeCounts, 'correctRejections'> {
  stream: Stream;
}

interface StreamComparison extends StreamTotals {
  percent: number;
  isWeakest: boolean;
}

/**
 * The dates whose sessions count. A range includes tomorrow, which travel westward can put in the
 * past. All time includes every date, also those that a wrong device clock has recorded.
 */
export function getSessionInterval(range: ProgressRange, today: LocalDate): DateInterval {
  if (range === 'all') return { firstDate: '0000-01-01', lastDate: '9999-12-31' };
  return { firstDate: shiftLocalDate(today, 1 - range), lastDate: shiftLocalDate(today, 1) };
}

/** The date axis for ascending `days`. All time spans at least the shortest range. */
export function getAxisInterval(
  range: ProgressRange,
  days: readonly DailyTotals[],
  today: LocalDate,
): DateInterval {
  const { firstDate } = getSessionInterval(range === 'all' ? PROGRESS_RANGES[0] : range, today);
  const firstSessionDate = days[0]?.localDate ?? today;
  const lastSessionDate = days.at(-1)?.localDate ?? today;
  return {
    firstDate: firstSessionDate < firstDate ? firstSessionDate : firstDate,
    lastDate: lastSessionDate > today ? lastSessionDate : today,
  };
}

export function sumTotals(days: readonly SessionTotals[]): SessionTotals {
  const totals = { sessionCount: 0, maxN: 0, nSum: 0, percentSum: 0, durationMs: 0 };
  for (const day of days) {
    totals.sessionCount += day.sessionCount;
    totals.maxN = Math.max(totals.maxN, day.maxN);
    totals.nSum += day.nSum;
    totals.percentSum += day.percentSum;
    totals.durationMs += day.durationMs;
  }
  return totals;
}

export function getMeanN({ nSum, sessionCount }: SessionTotals): number {
  return nSum / sessionCount;
}

/** Rounds down, like every percentage. */
export function getMeanPercent({ percentSum, sessionCount }: SessionTotals): number {
  return Math.floor(percentSum / sessionCount);
}

/** Scores each stream's pooled counts. When all percentages are equal, no stream is the weakest. */
export function compareStreams(streams: readonly StreamTotals[]): StreamComparison[] {
  const scoredStreams = streams.map((totals) => ({
    ...totals,
    percent: getStreamPercent({ ...totals, correctRejections: 0 }),
  }));
  const percents = scoredStreams.map(({ percent }) => percent);
  return scoredStreams.map((stream) => ({
    ...stream,
    isWeakest: stream.percent === Math.min(...percents) && stream.percent < Math.max(...percents),
  }));
}
