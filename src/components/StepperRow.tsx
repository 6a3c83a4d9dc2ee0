import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { commonStrings } from '@/i18n/commonStrings';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

/** With less room than this at the default text size, the stepper wraps below the title. */
const MIN_TITLE_WIDTH = 96;

interface StepperRowProps {
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value, as text or as an input. */
  children: ReactNode;
}

export function StepperRow({
  title,
  hint,
  error,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const note = error ?? hint;
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text variant="label">{title}</Text>
        {note !== undefined && (
          <Text
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
          >
            {note}
          </Text>
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={commonStrings.decrease(title)}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <View style={styles.value}>{children}</View>
        <IconButton
          icon="add"
          label={commonStrings.increase(title)}
          isDisabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 56, alignItems: 'center' },
});
