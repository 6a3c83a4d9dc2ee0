import { getElement } from '@/domain/arrays';
import { getDayNumber } from '@/domain/localDate';

import type { ChartModel } from './chartModel';
import { countPoints, getTrend, keepExtremes, splitAtGaps, type ChartPoint } from './chartSeries';
import { createLinearScale, type Scale } from './linearScale';

export const PLOT_HEIGHT = 140;

/** Keeps a marker at the end of an axis inside the plot. */
export const PLOT_INSET = 8;

/** With more points than this, markers would touch each other. */
const MAX_MARKER_COUNT = 14;

/** Coordinates and SVG path data. */
export interface ChartLayout {
  width: number;
  /** From a day number to x. */
  dayScale: Scale;
  /** From x to a day number. */
  inverseDayScale: Scale;
  /** From a value to y. */
  valueScale: Scale;
  linePath: string;
  areaPath: string;
  secondaryPath: string;
  /** The daily line of a dense chart, whose `linePath` is the trend. Empty otherwise. */
  densePath: string;
  /** Joins the two sides of each long gap. */
  gapPath: string;
  markers: ChartPoint[];
  secondaryMarkers: ChartPoint[];
}

function getGaps(segments: readonly ChartPoint[][]): ChartPoint[][] {
  return segments.slice(1).map((segment, index) => {
    const previousSegment = getElement(segments, index);
    return [getElement(previousSegment, previousSegment.length - 1), getElement(segment, 0)];
  });
}

/** Every point of a short series. Otherwise the isolated ones, which no line shows. */
function getMarkers(segments: readonly ChartPoint[][]): ChartPoint[] {
  const isShort = countPoints(segments) <= MAX_MARKER_COUNT;
  return segments.filter((segment) => isShort || segment.length === 1).flat();
}

/** Rounds to tenths of a pixel, which keeps a path short. */
function formatPosition(x: number, y: number): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

/** The outline of the area between `segment` and the bottom of the value axis. */
function closeSegment(segment: readonly ChartPoint[], bottomValue: number): ChartPoint[] {
  return [
    { ...getElement(segment, 0), value: bottomValue },
    ...segment,
    { ...getElement(segment, segment.length - 1), value: bottomValue },
  ];
}

export function layOutChart(chart: ChartModel, width: number): ChartLayout {
  const { interval, valueTicks, points, isDense } = chart;
  const dayExtent = [getDayNumber(interval.firstDate), getDayNumber(interval.lastDate)] as const;
  const xExtent = [PLOT_INSET, width - PLOT_INSET] as const;
  const axisDayCount = dayExtent[1] - dayExtent[0] + 1;
  const daysPerPixel = Math.ceil(axisDayCount / width);
  const bottomValue = getElement(valueTicks, 0).value;
  const topValue = getElement(valueTicks, valueTicks.length - 1).value;
  const dayScale = createLinearScale(dayExtent, xExtent);
  const valueScale = createLinearScale(
    [bottomValue, topValue],
    [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
  );
  const formatPoint = ({ dayNumber, value }: ChartPoint): string =>
    formatPosition(dayScale(dayNumber), valueScale(value));
  const drawLines = (segments: ChartPoint[][]): string =>
    segments.map((segment) => `M${segment.map(formatPoint).join('L')}`).join('');

  const dailySegments = splitAtGaps(points, axisDayCount);
  const segments = isDense ? getTrend(dailySegments) : dailySegments;
  const secondarySegments = splitAtGaps(chart.secondaryPoints, axisDayCount);
  return {
    width,
    dayScale,
    inverseDayScale: createLinearScale(xExtent, dayExtent),
    valueScale,
    linePath: drawLines(segments),
    areaPath: drawLines(segments.map((segment) => closeSegment(segment, bottomValue))),
    secondaryPath: drawLines(isDense ? getTrend(secondarySegments) : secondarySegments),
    densePath: isDense
      ? drawLines(dailySegments.map((segment) => keepExtremes(segment, daysPerPixel)))
      : '',
    gapPath: drawLines(getGaps(segments)),
    markers: getMarkers(dailySegments),
    secondaryMarkers: getMarkers(secondarySegments),
  };
}
