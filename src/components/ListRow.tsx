import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});
