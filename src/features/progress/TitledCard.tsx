import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useScaledCardWidth } from '@/components/useCardContentWidth';

/** The room for a title beside the longest readout, at the default text size. */
const MIN_ROW_WIDTH = 310;

interface TitledCardProps extends PropsWithChildren {
  title: string;
  caption: string;
}

export function TitledCard({ title, caption, children }: TitledCardProps): ReactElement {
  // Independent of the caption, so that a chart does not move under the finger that changes it.
  const isRow = useScaledCardWidth() >= MIN_ROW_WIDTH;
  return (
    <Card style={styles.card}>
      <View style={isRow && styles.row}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
