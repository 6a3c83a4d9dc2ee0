import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { getElement } from '@/domain/arrays';
import { getDayNumber } from '@/domain/localDate';

import type { ChartModel } from './chartModel';
import { countPoints, getTrend, keepExtremes, splitAtGaps, type ChartPoint } from './chartSeries';

export const PLOT_HEIGHT = 140;

/** Keeps a marker at the end of an axis inside the plot. */
export const PLOT_INSET = 8;

/** With more points than this, markers would touch each other. */
const MAX_MARKER_COUNT = 14;

/** Tenths of a pixel keep a path short. */
const PATH_DIGIT_COUNT = 1;

/** Coordinates and SVG path data. */
export interface ChartLayout {
  width: number;
  /** From a day number to x. */
  dayScale: ScaleLinear<number, number>;
  /** From a value to y. */
  valueScale: ScaleLinear<number, number>;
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

export function layOutChart(chart: ChartModel, width: number): ChartLayout {
  const { interval, valueTicks, points, isDense } = chart;
  const firstDayNumber = getDayNumber(interval.firstDate);
  const lastDayNumber = getDayNumber(interval.lastDate);
  const axisDayCount = lastDayNumber - firstDayNumber + 1;
  const daysPerPixel = Math.ceil(axisDayCount / width);
  const bottomY = PLOT_HEIGHT - PLOT_INSET;
  const dayScale = scaleLinear([firstDayNumber, lastDayNumber], [PLOT_INSET, width - PLOT_INSET]);
  const valueScale = scaleLinear(
    [getElement(valueTicks, 0).value, getElement(valueTicks, valueTicks.length - 1).value],
    [bottomY, PLOT_INSET],
  );
  const getX = (point: ChartPoint): number => dayScale(point.dayNumber);
  const getY = (point: ChartPoint): number => valueScale(point.value);
  const drawLine = line(getX, getY).digits(PATH_DIGIT_COUNT);
  const drawArea = area(getX, bottomY, getY).digits(PATH_DIGIT_COUNT);
  const drawLines = (segments: ChartPoint[][]): string => segments.map(drawLine).join('');

  const dailySegments = splitAtGaps(points, axisDayCount);
  const segments = isDense ? getTrend(dailySegments) : dailySegments;
  const secondarySegments = splitAtGaps(chart.secondaryPoints, axisDayCount);
  return {
    width,
    dayScale,
    valueScale,
    linePath: drawLines(segments),
    areaPath: segments.map(drawArea).join(''),
    secondaryPath: drawLines(isDense ? getTrend(secondarySegments) : secondarySegments),
    densePath: isDense
      ? drawLines(dailySegments.map((segment) => keepExtremes(segment, daysPerPixel)))
      : '',
    gapPath: drawLines(getGaps(segments)),
    markers: getMarkers(dailySegments),
    secondaryMarkers: getMarkers(secondarySegments),
  };
}
