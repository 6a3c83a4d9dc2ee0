import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/i18n/commonStrings';

import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  /** A locked option shows a lock and still calls `onChange`. */
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.isLocked ? `${option.label}, ${commonStrings.locked}` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              <Text
                variant="smallLabel"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.isLocked && <Icon name="lock-closed" size={12} color="textSecondary" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_INSET,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: TRACK_INSET },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
