import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { tutorialStrings } from '@/i18n/tutorialStrings';

import { SkipButton } from './SkipButton';
import { TUTORIAL_STEPS } from './tutorialSteps';

interface TutorialHeaderProps {
  stepIndex: number;
  onSkip: () => void;
}

export function TutorialHeader({ stepIndex, onSkip }: TutorialHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {TUTORIAL_STEPS.map(({ id }, index) => (
        <View key={id} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
        style={styles.caption}
      >
        {tutorialStrings.stepPosition(stepIndex + 1, TUTORIAL_STEPS.length)}
      </Text>
      <SkipButton onPress={onSkip} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { width: 28, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
  caption: { flex: 1, marginLeft: SPACING.xs },
}));
