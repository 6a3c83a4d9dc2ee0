import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { HERO_COLORS } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { unlockStrings } from '@/i18n/unlockStrings';

const TITLE_WIDTH = 190;

export function PremiumHero({ isPremium }: { isPremium: boolean }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <HeroCard style={styles.hero}>
      {/* Large text pushes the grid onto its own line, so that no word has to break. */}
      <View style={[styles.texts, { flexBasis: 150 * fontScale }]}>
        <Text
          role="heading"
          variant="title"
          color="onHero"
          style={{ maxWidth: TITLE_WIDTH * fontScale }}
        >
          {unlockStrings.title}
        </Text>
        <Text color="onHero">
          {isPremium ? unlockStrings.unlockedTagline : unlockStrings.tagline}
        </Text>
      </View>
      <MiniGrid size={72} cellColor={HERO_COLORS.track} litCells={{ 2: colors.onHero }} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
