import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { HERO_COLORS } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { aboutStrings } from '@/i18n/aboutStrings';

export function AppCard(): ReactElement {
  const { colors } = useTheme();
  const version = Constants.expoConfig?.version;
  return (
    <HeroCard style={styles.card}>
      <View style={styles.texts}>
        <Text variant="title" color="onHero">
          {aboutStrings.appName}
        </Text>
        <Text color="onHero">{aboutStrings.tagline}</Text>
        {version !== undefined && (
          <Text variant="caption" color="onHero" selectable>
            {aboutStrings.version(version)}
          </Text>
        )}
      </View>
      <MiniGrid size={72} cellColor={HERO_COLORS.track} litCells={{ 2: colors.onHero }} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
