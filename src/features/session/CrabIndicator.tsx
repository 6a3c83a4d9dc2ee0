import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { createRange } from '@/domain/arrays';
import type { SessionState } from '@/domain/sessionMachine';
import { getReferenceIndex } from '@/domain/trials';
import { joinDetails } from '@/i18n/format';
import { sessionStrings } from '@/i18n/sessionStrings';

export const CRAB_INDICATOR_HEIGHT = 40;

/** The trial's position within its block of `n`, which decides how far back it compares. */
export function CrabIndicator({ state }: { state: SessionState }): ReactElement {
  const styles = useStyles();
  const { n, trialIndex } = state;
  const stepIndex = trialIndex % n;
  const referenceIndex = getReferenceIndex(state, trialIndex);
  return (
    <View style={styles.indicator}>
      <View style={styles.steps}>
        {createRange(n).map((index) => (
          <View key={index} style={[styles.step, index === stepIndex && styles.currentStep]} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
        {joinDetails(
          sessionStrings.blockPosition(stepIndex + 1, n),
          referenceIndex === null
            ? sessionStrings.firstBlock
            : sessionStrings.compareWith(trialIndex - referenceIndex),
        )}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: { height: CRAB_INDICATOR_HEIGHT, alignItems: 'center', gap: SPACING.xs },
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { width: 16, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
  currentStep: { backgroundColor: colors.primary },
}));
