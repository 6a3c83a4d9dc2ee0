import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';
import { Touchable } from './Touchable';

interface FilterChipProps<Value> {
  /** What the chip filters by. It is also the title of its sheet. */
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isHighlighted?: boolean;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
  isHighlighted = false,
}: FilterChipProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const contentColor = isHighlighted ? 'onPrimary' : 'textSecondary';
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, isHighlighted && styles.highlighted]}>
          <Text variant="smallLabel" color={contentColor} numberOfLines={1} style={styles.label}>
            {selectedLabel}
          </Text>
          <Icon name="chevron-down" size={14} color={contentColor} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup">
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                subtitle={option.detail}
                trailing={
                  option.value === value && (
                    <Icon name="checkmark-circle" size={24} color="primary" />
                  )
                }
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
