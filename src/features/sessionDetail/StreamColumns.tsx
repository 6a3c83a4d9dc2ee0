import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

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
export function StreamColumns({ streams }: StreamsProps): ReactElement {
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

const styles = StyleSheet.create({
  table: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { flex: 5 },
  value: { flex: 4, paddingLeft: 6 },
});
