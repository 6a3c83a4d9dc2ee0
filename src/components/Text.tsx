import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/palette';
import { useTheme } from './theme/theme';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for a number that changes. */
  isTabular?: boolean;
}

/** Large styles grow less with the system's text size, as on both platforms. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
