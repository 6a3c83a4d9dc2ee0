import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { ProgressData } from '@/data/progressQueries';
import { getMode } from '@/domain/modes';
import { MIN_CHART_SESSION_COUNT } from '@/domain/progress';
import { progressStrings } from '@/i18n/progressStrings';

interface ChartHintProps {
  data: ProgressData;
  /** The sessions that match the filter. */
  sessionCount: number;
  onShowAllTime: () => void;
}

/** Stands in for the charts, and says whether the range or the mode has too few sessions. */
export function ChartHint({ data, sessionCount, onShowAllTime }: ChartHintProps): ReactElement {
  const { modeId, range } = data.filter;
  const { name } = getMode(modeId);
  const modeSessionCount = data.modeSessionCounts.get(modeId) ?? 0;
  const hint =
    range !== 'all' && modeSessionCount >= MIN_CHART_SESSION_COUNT
      ? {
          message: progressStrings.rangeHint(name, sessionCount, range),
          action: { label: progressStrings.showAllTime, onPress: onShowAllTime },
        }
      : { message: progressStrings.modeHint(name, modeSessionCount) };
  return (
    <Card style={styles.card}>
      <EmptyState icon="trending-up" title={progressStrings.hintTitle} {...hint} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
