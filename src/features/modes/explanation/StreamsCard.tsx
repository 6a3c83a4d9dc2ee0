import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings, isExplainedStream } from '@/i18n/explanationStrings';

import { ExplanationCard } from './ExplanationCard';
import { StreamExample } from './StreamExample';

/** What counts as a match for each button. */
export function StreamsCard({
  mode,
  n,
  soundSetId,
}: ComparisonRule & { soundSetId: string }): ReactElement {
  const styles = useStyles();
  return (
    <ExplanationCard
      title={explanationStrings.streamsTitle(mode)}
      message={explanationStrings.streamsNote(mode)}
    >
      {mode.streams.filter(isExplainedStream).map((stream) => (
        <View key={stream} accessible style={styles.row}>
          <View style={styles.texts}>
            <Text variant="label">{explanationStrings.buttonNames(stream, mode)}</Text>
            <Text variant="caption" color="textSecondary">
              {explanationStrings.streamRule(stream, mode)}
            </Text>
          </View>
          <StreamExample mode={mode} n={n} stream={stream} soundSetId={soundSetId} />
        </View>
      ))}
    </ExplanationCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
