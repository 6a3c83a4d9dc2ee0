import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { TONES, type Tone } from './theme/palette';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, tint } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={22} color={content} />
      <View style={styles.texts}>
        <Text role="alert" aria-live="polite" variant="label" color={content}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="smallLabel" weight="regular" color={content}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" weight="semibold" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  texts: { flex: 1, gap: SPACING.xs },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    paddingVertical: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
