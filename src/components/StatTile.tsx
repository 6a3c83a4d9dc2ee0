import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useScaledCardWidth } from './useCardContentWidth';

/** The card widths at which three tiles fit side by side, with regular and with smaller text. */
const MIN_REGULAR_WIDTH = 310;
const MIN_COMPACT_WIDTH = 250;

function useTileLayout(): 'regular' | 'compact' | 'stacked' {
  const width = useScaledCardWidth();
  if (width >= MIN_REGULAR_WIDTH) return 'regular';
  return width >= MIN_COMPACT_WIDTH ? 'compact' : 'stacked';
}

export function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  const layout = useTileLayout();
  const isCompact = layout === 'compact';
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles[layout]}>
      <Text
        variant={isCompact ? 'heading' : 'subtitle'}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text
        variant={isCompact ? 'badge' : 'caption'}
        weight="regular"
        color="textSecondary"
        align={isCompact ? 'center' : 'left'}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

/** Lays out three tiles in equal columns, or one below the other when the text is too large. */
export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useTileLayout() === 'stacked';
  return <View style={[styles.tiles, !isStacked && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  regular: { flex: 1, padding: SPACING.md },
  compact: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md, paddingHorizontal: 6 },
  stacked: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});
