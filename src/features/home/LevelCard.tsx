import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import { HERO_COLORS } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { Touchable } from '@/components/Touchable';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { getMode } from '@/domain/modes';
import { getTrialCount } from '@/domain/modeSettings';
import type { Profile } from '@/domain/profile';
import { formatLevel } from '@/i18n/format';
import { homeStrings } from '@/i18n/homeStrings';
import { usePreferences } from '@/state/selectors';

/** Below this window width, "12-back" and the ring fit only at smaller sizes. */
const COMPACT_WIDTH = 375;

interface LevelCardProps {
  profile: Profile;
  /** Null while it loads. */
  todaySessionCount: number | null;
}

export function LevelCard({ profile, todaySessionCount }: LevelCardProps): ReactElement {
  const { colors } = useTheme();
  const { openScreen } = useScreenNavigation();
  const { dailyGoal } = usePreferences();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const { settings, currentN } = profile;
  const pace = homeStrings.pace(getTrialCount(settings, currentN), settings.intervalMs);
  const sessionCount = todaySessionCount ?? 0;

  return (
    <HeroCard style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.level}>
        <Text variant="smallLabel" color="onHero">
          {getMode(profile.modeId).name}
        </Text>
        <Text
          role="heading"
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={!isCompact}
          style={isCompact && styles.compactLevel}
        >
          {formatLevel(currentN)}
        </Text>
        <Touchable
          aria-label={`${homeStrings.modeSettings}, ${pace}`}
          onPress={() => openScreen('/mode-settings')}
          style={styles.paceTarget}
        >
          <View style={styles.pace}>
            <Icon name="options" size={14} color="onHero" />
            <Text variant="badge" color="onHero" style={styles.paceLabel}>
              {pace}
            </Text>
          </View>
        </Touchable>
      </View>
      <ProgressRing
        progress={Math.min(1, sessionCount / dailyGoal)}
        size={isCompact ? 84 : 96}
        strokeWidth={isCompact ? 7 : 9}
        color={colors.onHero}
        trackColor={HERO_COLORS.track}
        label={homeStrings.goalLabel(sessionCount, dailyGoal)}
      >
        <Text variant="heading" weight="bold" color="onHero" isTabular allowFontScaling={false}>
          {`${todaySessionCount ?? '–'}/${dailyGoal}`}
        </Text>
        <Text variant="badge" weight="medium" color="onHero" allowFontScaling={false}>
          {homeStrings.goalCaption}
        </Text>
      </ProgressRing>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactCard: { padding: SPACING.lg },
  level: { flex: 1, alignItems: 'flex-start' },
  compactLevel: { fontSize: 38, lineHeight: 46 },
  paceTarget: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
  pace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: HERO_COLORS.inset,
  },
  paceLabel: { flexShrink: 1 },
});
