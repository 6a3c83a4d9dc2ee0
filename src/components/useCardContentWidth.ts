import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from './theme/metrics';

/** The width inside a card. Computed, since measuring it would lay out its content a frame late. */
export function useCardContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const columnWidth = Math.min(useWindowDimensions().width - left - right, CONTENT_COLUMN.maxWidth);
  return columnWidth - 2 * (CONTENT_COLUMN.paddingHorizontal + SPACING.lg);
}

/** How much larger text is than its default size. At least 1, since icons and padding never shrink. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}

/** The width inside a card, for comparison with the width of text at its default size. */
export function useScaledCardWidth(): number {
  return useCardContentWidth() / useTextScale();
}
