import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { HERO_COLORS } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { unlockStrings } from '@/i18n/unlockStrings';

/** At the default text size. In a narrower window the text needs the whole card. */
const MIN_WINDOW_WIDTH_FOR_GRID = 350;

export function PremiumHero({ isPremium }: { isPremium: boolean }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  return (
    <HeroCard style={[styles.hero, isShortWindow && styles.shortHero]}>
      <View style={styles.texts}>
        <Text role="heading" variant={isShortWindow ? 'subtitle' : 'title'} color="onHero">
          {unlockStrings.title}
        </Text>
        <Text color="onHero">
          {isPremium ? unlockStrings.unlockedTagline : unlockStrings.tagline}
        </Text>
      </View>
      {width >= MIN_WINDOW_WIDTH_FOR_GRID * fontScale && (
        <MiniGrid
          size={isShortWindow ? 52 : 72}
          cellColor={HERO_COLORS.track}
          litCells={{ 2: colors.onHero }}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  shortHero: { paddingVertical: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
