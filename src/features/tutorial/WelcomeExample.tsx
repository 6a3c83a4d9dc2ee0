import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { Text } from '@/components/Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/components/theme/metrics';
import { HERO_COLORS } from '@/components/theme/palette';
import { ColorSchemeContext, useTheme } from '@/components/theme/theme';
import { tutorialStrings } from '@/i18n/tutorialStrings';

const GRID_WIDTH_RATIO = 0.215;
const TARGET_CELL = 0;
const OTHER_CELL = 5;

/** Three trials in a row, of which the last matches the first. */
export function WelcomeExample(): ReactElement {
  const { colors } = useTheme();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * GRID_WIDTH_RATIO;
  return (
    <HeroCard accessible role="img" aria-label={tutorialStrings.exampleLabel} style={styles.card}>
      <View style={styles.trials}>
        {tutorialStrings.exampleCaptions.map((caption, index) => {
          const isSkipped = index === 1;
          return (
            <View key={caption} style={styles.trial}>
              <View style={isSkipped && styles.skipped}>
                <MiniGrid
                  size={gridWidth}
                  cellColor={HERO_COLORS.track}
                  litCells={{ [isSkipped ? OTHER_CELL : TARGET_CELL]: colors.onHero }}
                />
              </View>
              <Text
                variant="caption"
                weight={isSkipped ? 'regular' : 'semibold'}
                color="onHero"
                maxFontSizeMultiplier={1.4}
              >
                {caption}
              </Text>
            </View>
          );
        })}
      </View>
      {/* The pill is white in both themes. */}
      <ColorSchemeContext value="light">
        <View style={[styles.verdict, { backgroundColor: colors.onHero }]}>
          <Icon name="checkmark" size={16} color="primary" />
          <Text variant="smallLabel" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {tutorialStrings.exampleVerdict}
          </Text>
        </View>
      </ColorSchemeContext>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  trials: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
  trial: { alignItems: 'center', gap: SPACING.sm },
  skipped: { opacity: 0.55 },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
