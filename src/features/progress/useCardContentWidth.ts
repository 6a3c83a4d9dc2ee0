import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/components/theme/metrics';

/** The width inside a card. Computed, since measuring it would draw the charts one frame late. */
export function useCardContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const columnWidth = Math.min(useWindowDimensions().width - left - right, CONTENT_COLUMN.maxWidth);
  return columnWidth - 2 * (CONTENT_COLUMN.paddingHorizontal + SPACING.lg);
}
