import type { ViewStyle } from 'react-native';

import { CONTENT_COLUMN } from './theme/metrics';
import { useBottomInset } from './useBottomInset';

/** The `contentContainerStyle` of a list that fills a `Screen` and scrolls itself. */
export function useListContentStyle(): ViewStyle {
  return { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: useBottomInset() };
}
