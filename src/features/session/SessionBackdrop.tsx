import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/components/theme/metrics';
import { SESSION_COLORS } from '@/components/theme/palette';
import { ColorSchemeContext } from '@/components/theme/theme';
import { useBottomInset } from '@/components/useBottomInset';

const MAX_PORTRAIT_WIDTH = 752;

/** A full screen that is dark in both themes. */
export function SessionBackdrop({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const safeArea = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: useBottomInset(),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <LinearGradient colors={SESSION_COLORS.gradient} style={[styles.backdrop, safeArea]}>
        <View style={[styles.content, width > height && styles.landscapeContent]}>{children}</View>
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PORTRAIT_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  landscapeContent: { maxWidth: '100%', paddingHorizontal: SPACING.xl },
});
