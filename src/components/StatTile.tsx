import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

export function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="subtitle" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

/** Lays out tiles side by side, and wraps them when they do not fit. */
export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, minWidth: '30%', padding: SPACING.md },
});
