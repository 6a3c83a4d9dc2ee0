import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

import { Text } from '@/components/Text';
import { TEXT_STYLES } from '@/components/theme/typography';

/** Larger labels would leave no room for the plot. The readout above it scales in full. */
const MAX_AXIS_FONT_SCALE = 1.3;

export const AXIS_LABEL_HEIGHT = TEXT_STYLES.badge.lineHeight;

export function useAxisFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
}

interface AxisLabelProps {
  label: string;
  /** The absolute position. */
  style: TextStyle;
}

export function AxisLabel({ label, style }: AxisLabelProps): ReactElement {
  return (
    <Text
      aria-hidden
      variant="badge"
      weight="regular"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={[styles.label, style]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', userSelect: 'none' } });
