import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme/metrics';
import type { Mode } from '@/domain/modes';

import { ObjectsCard } from './explanation/ObjectsCard';
import { OrderCard } from './explanation/OrderCard';
import { StreamsCard } from './explanation/StreamsCard';

interface ModeExplanationProps {
  mode: Mode;
  n: number;
  soundSetId: string;
}

/** How to play `mode` at level `n`. The parent provides the scrolling and the color scheme. */
export function ModeExplanation({ mode, n, soundSetId }: ModeExplanationProps): ReactElement {
  return (
    <View style={styles.cards}>
      <OrderCard mode={mode} n={n} />
      {mode.objects > 1 && <ObjectsCard mode={mode} n={n} />}
      <StreamsCard mode={mode} n={n} soundSetId={soundSetId} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { alignSelf: 'stretch', gap: SPACING.md },
});
