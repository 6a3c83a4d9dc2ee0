import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '@/components/theme/typography';
import type { FieldUnit } from '@/domain/settingsDraft';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

/** At the default text size. The narrow layout keeps a row on one line in a 320 pt window. */
const LAYOUTS = {
  narrow: { width: 54, margin: SPACING.xs },
  regular: { width: 64, margin: SPACING.sm },
};
const MIN_REGULAR_WINDOW_WIDTH = 360;
const SUFFIX_WIDTH = 12;
const MAX_FONT_SCALE = 2;

interface NumberInputProps {
  label: string;
  unit: FieldUnit;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function NumberInput({
  label,
  unit,
  text,
  error,
  onChangeText,
  onFocusChange,
}: NumberInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(Math.max(dimensions.fontScale, 1), MAX_FONT_SCALE);
  const layout = dimensions.width < MIN_REGULAR_WINDOW_WIDTH ? LAYOUTS.narrow : LAYOUTS.regular;
  const { suffix } = modeSettingsStrings.units[unit];

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={[styles.field, { marginHorizontal: layout.margin }]}>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        value={text}
        inputMode={unit === 'seconds' ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.input,
          { width: layout.width * fontScale, paddingRight: suffix ? SUFFIX_WIDTH * fontScale : 0 },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      <Text aria-hidden variant="caption" color="textSecondary" style={styles.suffix}>
        {suffix}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingLeft: 0,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_STYLES.label.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger, color: colors.danger },
  suffix: { position: 'absolute', right: 6, pointerEvents: 'none' },
}));
