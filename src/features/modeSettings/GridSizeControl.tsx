import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/components/theme/metrics';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { canAccess } from '@/domain/access';
import { createRange } from '@/domain/arrays';
import { LIMITS } from '@/domain/limits';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';
import { useIsPremium } from '@/state/selectors';

const GRID_SIZES = createRange(LIMITS.gridSize.max + 1).slice(LIMITS.gridSize.min);

interface GridSizeControlProps {
  value: number;
  onChange: (gridSize: number) => void;
}

export function GridSizeControl({ value, onChange }: GridSizeControlProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const isPremium = useIsPremium();

  function isLocked(gridSize: number): boolean {
    return !canAccess({ kind: 'gridSize', gridSize }, isPremium);
  }

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={modeSettingsStrings.gridSize}
        options={GRID_SIZES.map((gridSize) => ({
          value: gridSize,
          label: modeSettingsStrings.gridSizeOption(gridSize),
          isLocked: isLocked(gridSize),
        }))}
        value={value}
        onChange={(gridSize) => (isLocked(gridSize) ? openScreen('/unlock') : onChange(gridSize))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
