import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between them. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]} {...props}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
