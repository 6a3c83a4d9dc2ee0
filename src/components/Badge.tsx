import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme/metrics';
import { TONES, type Tone } from './theme/palette';
import { useTheme } from './theme/theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="badge" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
