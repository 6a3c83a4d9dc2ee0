import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { RAISE_THRESHOLD } from '@/domain/adaptation';
import { getOverallPercent } from '@/domain/scoring';
import type { SessionResult } from '@/domain/session';
import { formatLevel } from '@/i18n/format';
import { describeAdaptation, resultsStrings } from '@/i18n/resultsStrings';

const LEVEL_BADGES = {
  [1]: { tone: 'success', icon: 'arrow-up', label: resultsStrings.levelUp },
  [0]: { tone: 'primary', icon: 'remove', label: resultsStrings.levelSame },
  [-1]: { tone: 'warning', icon: 'arrow-down', label: resultsStrings.levelDown },
} as const;

export function ScoreSummary({ result }: { result: SessionResult }): ReactElement {
  const { colors } = useTheme();
  const isShort = useIsShortWindow();
  const { session } = result;
  const percent = getOverallPercent(session);
  const { title, reason } = describeAdaptation(result);
  return (
    <View style={[styles.summary, !isShort && styles.spacious]}>
      <ProgressRing
        progress={session.overall}
        size={isShort ? 116 : 160}
        strokeWidth={isShort ? 9 : 12}
        color={session.overall >= RAISE_THRESHOLD ? colors.success : colors.primary}
        trackColor={colors.border}
        label={resultsStrings.scoreLabel(percent, session.n)}
      >
        <Text variant={isShort ? 'title' : 'display'} allowFontScaling={false}>
          {`${percent}%`}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatLevel(session.n)}
        </Text>
      </ProgressRing>
      <View style={styles.badge}>
        <Badge {...LEVEL_BADGES[session.levelChange]} />
      </View>
      <Text role="heading" variant={isShort ? 'subtitle' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.md },
  spacious: { gap: SPACING.sm, paddingTop: SPACING.xxl, paddingBottom: SPACING.xs },
  badge: { marginTop: SPACING.sm },
  reason: { maxWidth: 420 },
});
