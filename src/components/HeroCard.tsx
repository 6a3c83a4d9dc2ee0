import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from './theme/metrics';
import { HERO_COLORS } from './theme/palette';

export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={HERO_COLORS.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.hero, boxShadow: HERO_COLORS.shadow },
  gradient: { borderRadius: RADIUS.hero, padding: 22 },
});
