import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '@/components/theme/typography';
import { LIMITS } from '@/domain/limits';
import { profileStrings } from '@/i18n/profileStrings';

interface NameFieldProps {
  text: string;
  errorMessage: string | null;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Sets no `maxLength`, which would cut pasted text and count an emoji as two characters. */
export function NameField({
  text,
  errorMessage,
  autoFocus,
  onChangeText,
  onSubmit,
}: NameFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const length = [...text.trim().normalize('NFC')].length;
  const maxLength = LIMITS.profileNameLength.max;

  useEffect(() => {
    if (errorMessage !== null) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="smallLabel" color="textSecondary" style={styles.rowText}>
          {profileStrings.name}
        </Text>
        <Text variant="caption" color={length > maxLength ? 'danger' : 'textSecondary'} isTabular>
          {profileStrings.nameLength(length, maxLength)}
        </Text>
      </View>
      <TextInput
        aria-label={profileStrings.name}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        style={[styles.input, errorMessage !== null && styles.invalid]}
      />
      {errorMessage !== null && (
        <View style={styles.row}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text role="alert" variant="caption" color="danger" style={styles.rowText}>
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  rowText: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  invalid: { borderColor: colors.danger },
}));
