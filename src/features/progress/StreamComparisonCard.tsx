import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ScoreBar } from '@/components/ScoreBar';
import { STREAM_ICONS } from '@/components/stimuli/streamIcons';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import type { Mode } from '@/domain/modes';
import { compareStreams, type StreamTotals } from '@/domain/progress';
import { joinDetails } from '@/i18n/format';
import { progressStrings } from '@/i18n/progressStrings';
import { getStreamName } from '@/i18n/streamStrings';

import { TitledCard } from './TitledCard';

interface StreamComparisonCardProps {
  mode: Mode;
  streams: readonly StreamTotals[];
}

export function StreamComparisonCard({ mode, streams }: StreamComparisonCardProps): ReactElement {
  return (
    <TitledCard title={progressStrings.streams} caption={progressStrings.streamsCaption}>
      {compareStreams(streams).map((comparison) => {
        const { stream, percent, isWeakest } = comparison;
        const name = getStreamName(stream, mode);
        const score = progressStrings.percent(percent);
        const counts = progressStrings.streamCounts(comparison);
        return (
          <View
            key={stream}
            accessible
            role="img"
            aria-label={joinDetails(name, score, isWeakest && progressStrings.weakest, counts)}
            style={styles.stream}
          >
            <View style={styles.row}>
              <Icon name={STREAM_ICONS[stream]} size={18} color="primary" />
              <View style={styles.name}>
                <Text variant="label">{name}</Text>
                {isWeakest && <Badge tone="warning" label={progressStrings.weakest} />}
              </View>
              <Text variant="label" weight="semibold" isTabular>
                {score}
              </Text>
            </View>
            <ScoreBar score={percent / 100} />
            <Text variant="caption" color="textSecondary">
              {counts}
            </Text>
          </View>
        );
      })}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  stream: { gap: 6 },
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
