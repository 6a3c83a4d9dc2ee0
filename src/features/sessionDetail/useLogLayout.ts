import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/components/theme/metrics';

/** At the default text size. A cell fits a mini grid and the widest badge. */
const MIN_CELL_WIDTH = 112;
const TRIAL_NUMBER_WIDTH = 30;

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

export interface LogLayout {
  trialNumberWidth: number;
  columnCount: number;
  /** Each stream has a column of its own. Otherwise a trial's cells wrap, and name their streams. */
  isTable: boolean;
}

export function useLogLayout(streamCount: number): LogLayout {
  const { width, fontScale } = useWindowDimensions();
  const trialNumberWidth = TRIAL_NUMBER_WIDTH * fontScale;
  const cellsWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING - trialNumberWidth;
  const fittingCount = Math.max(1, Math.floor(cellsWidth / (MIN_CELL_WIDTH * fontScale)));
  return {
    trialNumberWidth,
    columnCount: Math.min(streamCount, fittingCount),
    isTable: streamCount <= fittingCount,
  };
}
