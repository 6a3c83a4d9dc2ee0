import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

import type { StreamMetrics } from './streamMetrics';

const { metrics: METRIC_NAMES, shortMetrics, noValue, noValueLabel } = sessionDetailStrings;

/** `flex` is proportional to the widest text of the column. */
const COLUMNS = [
  { metric: 'hits', flex: 26 },
  { metric: 'misses', flex: 48 },
  { metric: 'falseAlarms', flex: 38 },
  { metric: 'correctRejections', flex: 48 },
  { metric: 'reactionTime', flex: 60 },
  { metric: 'sensitivity', flex: 34 },
] as const;

/** "Position. Score 83%, Hits 5, Misses 1, …" */
function getRowLabel({ streamName, values }: StreamMetrics): string {
  const metricLabels = (['score', ...COLUMNS.map(({ metric }) => metric)] as const).map(
    (metric) => `${METRIC_NAMES[metric]} ${values[metric] ?? noValueLabel}`,
  );
  return `${streamName}. ${metricLabels.join(', ')}`;
}

function StreamRow({ stream }: { stream: StreamMetrics }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={getRowLabel(stream)} style={styles.stream}>
      <View style={styles.row}>
        <Text variant="smallLabel" weight="semibold" color="primary" style={styles.name}>
          {stream.streamName}
        </Text>
        <Text variant="smallLabel" weight="bold" isTabular>
          {stream.values.score}
        </Text>
      </View>
      <View style={styles.row}>
        {COLUMNS.map(({ metric, flex }, columnIndex) => (
          <Text key={metric} variant="caption" align={getAlignment(columnIndex)} style={{ flex }}>
            {stream.values[metric] ?? noValue}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The first column starts under the stream's name, and the last ends under its score. */
function getAlignment(columnIndex: number): 'left' | 'center' | 'right' {
  if (columnIndex === 0) return 'left';
  return columnIndex === COLUMNS.length - 1 ? 'right' : 'center';
}

/** A row per stream and a column per metric. */
export function StreamRows({ streams }: { streams: readonly StreamMetrics[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {COLUMNS.map(({ metric, flex }, columnIndex) => (
          <Text
            key={metric}
            variant="badge"
            weight="regular"
            color="textSecondary"
            align={getAlignment(columnIndex)}
            style={{ flex }}
          >
            {shortMetrics[metric]}
          </Text>
        ))}
      </View>
      {streams.map((stream) => (
        <StreamRow key={stream.streamName} stream={stream} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: { gap: SPACING.sm },
  stream: { gap: 2, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row' },
  name: { flex: 1 },
}));
