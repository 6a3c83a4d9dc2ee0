import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StatTile, StatTileRow } from '@/components/StatTile';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import type { ProgressData } from '@/data/progressQueries';
import { getMode } from '@/domain/modes';
import { MIN_CHART_SESSION_COUNT, sumTotals, type ProgressRange } from '@/domain/progress';
import { formatInteger, formatLevel } from '@/i18n/format';
import { formatTrainingTime, progressStrings } from '@/i18n/progressStrings';

import { TrainingDaysCard } from './calendar/TrainingDaysCard';
import { ChartHint } from './ChartHint';
import { DailyCharts } from './charts/DailyCharts';
import { ProgressFilterRow } from './ProgressFilterRow';
import { StreamComparisonCard } from './StreamComparisonCard';

interface ProgressReportProps {
  data: ProgressData;
  onChangeMode: (modeId: string) => void;
  onChangeRange: (range: ProgressRange) => void;
}

/** Memoised, so that a change of filter renders it once, when the new data arrives. */
export const ProgressReport = memo(function ProgressReport({
  data,
  onChangeMode,
  onChangeRange,
}: ProgressReportProps): ReactElement {
  const { replaceScreen } = useScreenNavigation();
  if (data.modeSessionCounts.size === 0) {
    return (
      <EmptyState
        icon="trending-up"
        title={progressStrings.emptyTitle}
        message={progressStrings.emptyMessage}
        action={{ label: progressStrings.start, onPress: () => replaceScreen('/session') }}
      />
    );
  }

  const { sessionCount, maxN, durationMs } = sumTotals(data.days);
  return (
    <>
      <ProgressFilterRow data={data} onChangeMode={onChangeMode} />
      <StatTileRow>
        <StatTile
          label={progressStrings.bestLevel}
          value={sessionCount > 0 ? formatLevel(maxN) : progressStrings.noValue}
        />
        <StatTile
          label={progressStrings.sessionCountLabel(sessionCount)}
          value={formatInteger(sessionCount)}
        />
        <StatTile label={progressStrings.timeTrained} value={formatTrainingTime(durationMs)} />
      </StatTileRow>
      {sessionCount >= MIN_CHART_SESSION_COUNT ? (
        <DailyCharts data={data} />
      ) : (
        <ChartHint
          data={data}
          sessionCount={sessionCount}
          onShowAllTime={() => onChangeRange('all')}
        />
      )}
      {sessionCount > 0 && (
        <StreamComparisonCard mode={getMode(data.filter.modeId)} streams={data.streams} />
      )}
      <TrainingDaysCard profileId={data.filter.profileId} />
    </>
  );
});
