import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: SPACING.xs },
});
