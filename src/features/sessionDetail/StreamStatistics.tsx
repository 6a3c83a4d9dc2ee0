import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme/metrics';
import { useScaledCardWidth } from '@/components/useCardContentWidth';

import { getStatisticsLayout } from './detailLayout';
import { StreamColumns } from './StreamColumns';
import type { StreamMetrics } from './streamMetrics';
import { StreamRows } from './StreamRows';

export function StreamStatistics({ streams }: { streams: readonly StreamMetrics[] }): ReactElement {
  switch (getStatisticsLayout(useScaledCardWidth(), streams.length)) {
    case 'columns':
      return <StreamColumns streams={streams} />;
    case 'rows':
      return <StreamRows streams={streams} />;
    case 'tables':
      return (
        <View style={styles.tables}>
          {streams.map((stream) => (
            <StreamColumns key={stream.streamName} streams={[stream]} />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({ tables: { gap: SPACING.xl } });
