import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RAISE_PERCENT, RAISE_THRESHOLD } from '@/domain/adaptation';

import { RADIUS } from './theme/metrics';
import { createStylesHook } from './theme/theme';

/** A score from 0 to 1, with a mark at the score that raises the level. */
export function ScoreBar({ score }: { score: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          score >= RAISE_THRESHOLD && styles.passed,
          { width: `${score * 100}%` },
        ]}
      />
      <View style={styles.threshold} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  passed: { backgroundColor: colors.success },
  threshold: {
    position: 'absolute',
    top: -3,
    left: `${RAISE_PERCENT}%`,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
}));
