import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { commonStrings } from '@/i18n/commonStrings';

import { useTheme } from './theme/theme';

/** The label is on a wrapper, because the native indicator ignores `aria-label`. */
export function LoadingSpinner(): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading}>
      <ActivityIndicator color={colors.primary} aria-hidden />
    </View>
  );
}
