import { scaleLinear } from 'd3-scale';

import { RAISE_PERCENT, LOW_SCORE_PERCENT } from '@/domain/adaptation';
import { getElement } from '@/domain/arrays';
import { clampToLimit, LIMITS } from '@/domain/limits';
import { getDayNumber } from '@/domain/localDate';
import { getMeanN, getMeanPercent, type DailyTotals, type DateInterval } from '@/domain/progress';
import { progressStrings, type ChartSummary } from '@/i18n/progressStrings';

import type { ChartPoint } from './chartSeries';

/** What a chart shows, independent of its size. It has at least one point. */
export interface ChartModel {
  interval: DateInterval;
  points: ChartPoint[];
  /** A second, quieter line. */
  secondaryPoints: ChartPoint[];
  /** Too many days to tell apart, so the chart draws their trend over them. */
  isDense: boolean;
  /** Ascending. The first and the last are the ends of the value axis. */
  valueTicks: { value: number; label: string }[];
  threshold: number | null;
  summary: string;
}

const MAX_SPARSE_DAY_COUNT = 90;
const MAX_LEVEL_TICK_COUNT = 7;
const FULL_SCALE_LEVEL_TICKS = [LIMITS.n.min, 3, 6, 9, LIMITS.n.max];

function summarizePoints(points: readonly ChartPoint[]): ChartSummary {
  return {
    dayCount: points.length,
    first: getElement(points, 0).value,
    last: getElement(points, points.length - 1).value,
    highest: points.reduce((highest, { value }) => Math.max(highest, value), 0),
  };
}

/** Whole levels, from one below `lowestN` to one above `highestN`, or the full scale. */
export function getLevelTicks(lowestN: number, highestN: number): number[] {
  const bottom = clampToLimit(Math.ceil(lowestN) - 1, LIMITS.n);
  const top = clampToLimit(highestN + 1, LIMITS.n);
  const stepCount = top - bottom;
  if (stepCount >= MAX_LEVEL_TICK_COUNT) return FULL_SCALE_LEVEL_TICKS;
  return scaleLinear().domain([bottom, top]).ticks(stepCount);
}

/** `days` is ascending and not empty. */
export function createChartModels(
  days: readonly DailyTotals[],
  interval: DateInterval,
): Record<'level' | 'score', ChartModel> {
  const maxPoints: ChartPoint[] = [];
  const meanPoints: ChartPoint[] = [];
  const scorePoints: ChartPoint[] = [];
  for (const day of days) {
    const dayNumber = getDayNumber(day.localDate);
    maxPoints.push({ dayNumber, value: day.maxN });
    meanPoints.push({ dayNumber, value: getMeanN(day) });
    scorePoints.push({ dayNumber, value: getMeanPercent(day) });
  }
  const levelSummary = summarizePoints(maxPoints);
  const lowestN = meanPoints.reduce((lowest, { value }) => Math.min(lowest, value), Infinity);
  const isDense = days.length > MAX_SPARSE_DAY_COUNT;
  return {
    level: {
      interval,
      isDense,
      points: maxPoints,
      secondaryPoints: meanPoints,
      valueTicks: getLevelTicks(lowestN, levelSummary.highest).map((value) => ({
        value,
        label: String(value),
      })),
      threshold: null,
      summary: progressStrings.levelSummary(levelSummary),
    },
    score: {
      interval,
      isDense,
      points: scorePoints,
      secondaryPoints: [],
      valueTicks: [0, LOW_SCORE_PERCENT, RAISE_PERCENT, 100].map((value) => ({
        value,
        label: progressStrings.percent(value),
      })),
      threshold: RAISE_PERCENT,
      summary: progressStrings.scoreSummary(summarizePoints(scorePoints)),
    },
  };
}
