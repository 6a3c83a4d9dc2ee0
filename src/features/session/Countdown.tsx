import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { sessionStrings } from '@/i18n/sessionStrings';

/** Covers its parent. `count` is null while the clips load. */
export function Countdown({ count }: { count: number | null }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useEffect(() => {
    if (count !== null) AccessibilityInfo.announceForAccessibility(String(count));
  }, [count]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.disc}>
        <View style={styles.countBox}>
          {count === null ? (
            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          ) : (
            <Text variant="display" isTabular allowFontScaling={false} style={styles.count}>
              {count}
            </Text>
          )}
        </View>
        <Text variant="smallLabel" color="primary" maxFontSizeMultiplier={1.3}>
          {sessionStrings.getReady}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
    boxShadow: shadows.floating,
  },
  countBox: { height: 72, justifyContent: 'center' },
  count: { fontSize: 64, lineHeight: 72 },
}));
