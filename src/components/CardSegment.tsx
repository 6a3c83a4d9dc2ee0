import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';
import { RADIUS } from './theme/metrics';
import { createStylesHook } from './theme/theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list. It has no shadow, which would fall on the next row. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
