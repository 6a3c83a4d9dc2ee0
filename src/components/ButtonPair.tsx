import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { SPACING } from './theme/metrics';

interface ButtonPairProps {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

/** A narrow secondary button beside a wide primary one. They stack when large text needs it. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  secondary: { flexGrow: 1, minWidth: 96 },
  primary: { flexGrow: 3 },
});
