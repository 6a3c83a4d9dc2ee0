import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryTint', content: 'primary' },
  danger: { fill: 'dangerTint', content: 'danger' },
  inverse: { fill: 'text', content: 'background' },
  plain: { fill: null, content: 'primary' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text variant="label" weight="semibold" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
