import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { getVariant, getVariants } from '@/domain/modeCombinations';
import type { Mode } from '@/domain/modes';
import { modesStrings } from '@/i18n/modesStrings';

const ORDER_OPTIONS = [
  { value: false, label: modesStrings.orderNames.forward },
  { value: true, label: modesStrings.orderNames.crab },
];

interface VariantControlsProps {
  mode: Mode;
  onChange: (mode: Mode) => void;
}

/** Chooses among the variants of a workshop combination. */
export function VariantControls({ mode, onChange }: VariantControlsProps): ReactElement {
  const styles = useStyles();
  const objectOptions = getVariants(mode)
    .filter(({ crab }) => crab === mode.crab)
    .map(({ objects }) => ({ value: objects, label: modesStrings.objectCount(objects) }));
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={modesStrings.order}
        options={ORDER_OPTIONS}
        value={mode.crab}
        onChange={(crab) => onChange(getVariant(mode, { crab }))}
      />
      {objectOptions.length > 1 && (
        <SegmentedControl
          label={modesStrings.objects}
          options={objectOptions}
          value={mode.objects}
          onChange={(objects) => onChange(getVariant(mode, { objects }))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
