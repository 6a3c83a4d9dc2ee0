import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { sessionStrings } from '@/i18n/sessionStrings';

import { useLiveSessionState } from './useLiveSessionState';

/** `count` is null while the clips load. */
function CountDisc({ count }: { count: number | null }): ReactElement {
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

/** Fills its parent, and covers `children` until the instant of the first onset. */
export function Countdown({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isLoading = useLiveSessionState(({ phase }) => phase.name === 'loading');
  const count = useLiveSessionState(({ phase }) =>
    phase.name === 'countdown' ? phase.count : null,
  );
  const isShown = isLoading || count !== null;
  return (
    <>
      {/* Otherwise native code flattens this view at the onset, and remounts its children. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, isShown && styles.dimmed]}>
        {children}
      </View>
      {isShown && <CountDisc count={count} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  dimmed: { opacity: 0.45 },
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
