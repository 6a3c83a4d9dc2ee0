import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/components/theme/metrics';

/** Widths at the default text size. A log column fits the widest badge, below or beside a mini grid. */
const MIN_LOG_COLUMN_WIDTH = 70;
const MIN_INLINE_BADGE_COLUMN_WIDTH = 110;
const TRIAL_NUMBER_WIDTH = 30;
const METRIC_NAME_WIDTH = 94;
const MIN_METRIC_COLUMN_WIDTH = 76;

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

export interface LogLayout {
  trialNumberWidth: number;
  columnCount: number;
  /** Whether a badge goes below its stimulus and not beside it. */
  isStacked: boolean;
  /** Each stream has a column of its own. Otherwise a trial's cells wrap, and name their streams. */
  isTable: boolean;
}

interface DetailLayout {
  logLayout: LogLayout;
  /** Whether the statistics of every stream fit side by side. */
  hasStatisticsTable: boolean;
}

export function useDetailLayout(streamCount: number): DetailLayout {
  const { width, fontScale } = useWindowDimensions();
  // Badges and icons do not shrink with small text.
  const scale = Math.max(1, fontScale);
  const unscaledWidth = (Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING) / scale;
  const cellsWidth = unscaledWidth - TRIAL_NUMBER_WIDTH;
  const fittingCount = Math.floor(cellsWidth / MIN_LOG_COLUMN_WIDTH);
  const lineCount = Math.ceil(streamCount / Math.max(1, fittingCount));
  const columnCount = Math.ceil(streamCount / lineCount);
  return {
    logLayout: {
      trialNumberWidth: TRIAL_NUMBER_WIDTH * scale,
      columnCount,
      isStacked: cellsWidth / columnCount < MIN_INLINE_BADGE_COLUMN_WIDTH,
      isTable: lineCount === 1,
    },
    hasStatisticsTable: METRIC_NAME_WIDTH + streamCount * MIN_METRIC_COLUMN_WIDTH <= unscaledWidth,
  };
}
