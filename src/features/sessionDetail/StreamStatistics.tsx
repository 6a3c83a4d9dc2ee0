import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { joinDetails } from '@/i18n/format';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

import { preventLineBreaks } from './preventLineBreaks';
import type { Metric, StreamMetrics } from './streamMetrics';

const { metrics: METRIC_NAMES, noValue, noValueLabel } = sessionDetailStrings;
const METRICS = Object.keys(METRIC_NAMES) as Metric[];

interface StreamsProps {
  streams: readonly StreamMetrics[];
}

function MetricRow({ metric, streams }: StreamsProps & { metric: Metric }): ReactElement {
  const valueLabels = streams.map(
    ({ streamName, values }) => `${streamName} ${values[metric] ?? noValueLabel}`,
  );
  return (
    <View
      accessible
      aria-label={`${METRIC_NAMES[metric]}: ${valueLabels.join(', ')}`}
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {METRIC_NAMES[metric]}
      </Text>
      {streams.map(({ streamName, values }) => (
        <Text
          key={streamName}
          variant="smallLabel"
          weight={metric === 'score' ? 'bold' : 'medium'}
          align="right"
          isTabular
          style={styles.value}
        >
          {values[metric] ?? noValue}
        </Text>
      ))}
    </View>
  );
}

/** A column per stream. */
export function StreamTable({ streams }: StreamsProps): ReactElement {
  const metrics = METRICS.filter((metric) => streams.some(({ values }) => values[metric] !== null));
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {streams.map(({ streamName }) => (
          <Text
            key={streamName}
            variant="caption"
            weight="semibold"
            color="primary"
            align="right"
            style={styles.value}
          >
            {streamName}
          </Text>
        ))}
      </View>
      {metrics.map((metric) => (
        <MetricRow key={metric} metric={metric} streams={streams} />
      ))}
    </View>
  );
}

/** "Hits 5 · Misses 1 · …", with lines that break only between metrics. */
function formatMetricList({ values }: StreamMetrics): string {
  const parts = METRICS.filter((metric) => metric !== 'score' && values[metric] !== null).map(
    (metric) => preventLineBreaks(`${METRIC_NAMES[metric]} ${values[metric]}`),
  );
  return joinDetails(...parts);
}

/** A paragraph per stream, for more streams than fit side by side. */
export function StreamList({ streams }: StreamsProps): ReactElement {
  return (
    <View style={styles.list}>
      {streams.map((stream) => (
        <View key={stream.streamName} accessible style={styles.listItem}>
          <View style={styles.row}>
            <Text variant="smallLabel" weight="semibold" color="primary" style={styles.name}>
              {stream.streamName}
            </Text>
            <Text variant="smallLabel" weight="bold" isTabular>
              {stream.values.score}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {formatMetricList(stream)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { flex: 5 },
  value: { flex: 4, paddingLeft: 6 },
  list: { gap: SPACING.md },
  listItem: { gap: 2 },
});
