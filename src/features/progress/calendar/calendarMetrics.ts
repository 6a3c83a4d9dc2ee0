import { clampToLimit } from '@/domain/limits';

import { DAYS_PER_WEEK } from './calendarPage';

const MIN_CELL_PITCH = 20;
const CELL_GAP = 3;
const LABEL_GAP = 4;

export interface CalendarMetrics {
  weekCount: number;
  /** The distance from one cell to the next. */
  cellPitch: number;
  cellSize: number;
  labelHeight: number;
  /** The room for the labels, above the cells and to their left. */
  gridOffset: number;
  height: number;
}

/** Fits whole weeks into `width`, so that the last column ends exactly at its edge. */
export function getCalendarMetrics(width: number, labelHeight: number): CalendarMetrics {
  const gridOffset = labelHeight + LABEL_GAP;
  const gridWidth = width - gridOffset + CELL_GAP;
  const weekCount = Math.floor(gridWidth / MIN_CELL_PITCH);
  const cellPitch = gridWidth / weekCount;
  return {
    weekCount,
    cellPitch,
    cellSize: cellPitch - CELL_GAP,
    labelHeight,
    gridOffset,
    height: gridOffset + DAYS_PER_WEEK * cellPitch - CELL_GAP,
  };
}

export function getCellPosition(
  { gridOffset, cellPitch }: CalendarMetrics,
  dayIndex: number,
): { left: number; top: number } {
  return {
    left: gridOffset + Math.floor(dayIndex / DAYS_PER_WEEK) * cellPitch,
    top: gridOffset + (dayIndex % DAYS_PER_WEEK) * cellPitch,
  };
}

/** The day index of the cell nearest to a position. */
export function findDayIndex(
  { gridOffset, cellPitch, weekCount }: CalendarMetrics,
  { x, y }: { x: number; y: number },
): number {
  const findCellIndex = (coordinate: number, cellCount: number): number =>
    clampToLimit(Math.floor((coordinate - gridOffset) / cellPitch), { min: 0, max: cellCount - 1 });
  return findCellIndex(x, weekCount) * DAYS_PER_WEEK + findCellIndex(y, DAYS_PER_WEEK);
}
