import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { TONES, type Tone } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';

import type { Hint } from './tutorialHints';

const HINT_STYLES: Record<Hint['kind'], { tone: Tone; icon: IconName }> = {
  unscored: { tone: 'neutral', icon: 'bookmark' },
  prompt: { tone: 'neutral', icon: 'help-circle' },
  hit: { tone: 'success', icon: 'checkmark-circle' },
  miss: { tone: 'warning', icon: 'alert-circle' },
  falseAlarm: { tone: 'danger', icon: 'close-circle' },
};

export function HintBar({ hint }: { hint: Hint }): ReactElement {
  const { colors } = useTheme();
  const { tone, icon } = HINT_STYLES[hint.kind];
  const { content, tint } = TONES[tone];
  return (
    <View style={[styles.bar, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={content} />
      <Text
        variant="label"
        color={content}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {hint.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    // Fixed, so that a longer hint does not resize the grid.
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
