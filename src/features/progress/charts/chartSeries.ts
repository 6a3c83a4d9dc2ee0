import { createRange, getElement } from '@/domain/arrays';

export interface ChartPoint {
  dayNumber: number;
  value: number;
}

/** A rest of up to a week does not interrupt a line. */
const MAX_JOINED_DAY_COUNT = 7;

/** On a long axis, a rest interrupts a line only when it takes this share of the axis. */
const MIN_GAP_FRACTION = 1 / 25;

const TREND_POINT_COUNT = 40;

/** Splits ascending `points` at each long gap, so that no line suggests training that never was. */
export function splitAtGaps(points: readonly ChartPoint[], axisDayCount: number): ChartPoint[][] {
  const maxJoinedDayCount = Math.max(MAX_JOINED_DAY_COUNT, axisDayCount * MIN_GAP_FRACTION);
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  let previousDayNumber = -Infinity;
  for (const point of points) {
    if (point.dayNumber - previousDayNumber > maxJoinedDayCount) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
    previousDayNumber = point.dayNumber;
  }
  return segments;
}

/** A centered moving average, sampled every `radius` points and at the last one. */
export function getMovingAverage(points: readonly ChartPoint[], radius: number): ChartPoint[] {
  const lastIndex = points.length - 1;
  return createRange(Math.ceil(lastIndex / radius) + 1).map((sampleIndex) => {
    const index = Math.min(sampleIndex * radius, lastIndex);
    const neighbors = points.slice(Math.max(0, index - radius), index + radius + 1);
    const sum = neighbors.reduce((total, { value }) => total + value, 0);
    return { dayNumber: getElement(points, index).dayNumber, value: sum / neighbors.length };
  });
}

export function countPoints(segments: readonly ChartPoint[][]): number {
  return segments.reduce((total, segment) => total + segment.length, 0);
}

/** Smooths each segment, to about `TREND_POINT_COUNT` points in all. */
export function getTrend(segments: readonly ChartPoint[][]): ChartPoint[][] {
  const radius = Math.ceil(countPoints(segments) / TREND_POINT_COUNT);
  return segments.map((segment) => getMovingAverage(segment, radius));
}

/** The lowest and the highest of every `groupSize` points, in order: all that a pixel can show. */
export function keepExtremes(points: readonly ChartPoint[], groupSize: number): ChartPoint[] {
  return createRange(Math.ceil(points.length / groupSize)).flatMap((groupIndex) => {
    const group = points.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize);
    const lowest = group.reduce((found, point) => (point.value < found.value ? point : found));
    const highest = group.reduce((found, point) => (point.value > found.value ? point : found));
    return group.filter((point) => point === lowest || point === highest);
  });
}

/** The index of the point whose day is nearest to `dayNumber`. The earlier one wins a tie. */
export function findNearestIndex(points: readonly ChartPoint[], dayNumber: number): number {
  const nextIndex = points.findIndex((point) => point.dayNumber >= dayNumber);
  if (nextIndex === -1) return points.length - 1;
  const previous = points[nextIndex - 1];
  const nextDistance = getElement(points, nextIndex).dayNumber - dayNumber;
  return previous && dayNumber - previous.dayNumber <= nextDistance ? nextIndex - 1 : nextIndex;
}
