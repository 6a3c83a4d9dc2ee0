import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme/metrics';

/** The space to leave below the last content, clear of the home indicator or navigation bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.sm;
}
