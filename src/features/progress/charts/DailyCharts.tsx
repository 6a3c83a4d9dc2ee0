import { useMemo, useState, type ReactElement } from 'react';

import type { ProgressData } from '@/data/progressQueries';
import { RAISE_PERCENT } from '@/domain/adaptation';
import { getElement } from '@/domain/arrays';
import { getAxisInterval, getMeanN, getMeanPercent, type DailyTotals } from '@/domain/progress';
import { formatLevel } from '@/i18n/format';
import { progressStrings } from '@/i18n/progressStrings';

import { ChartCard } from './ChartCard';
import { createChartModels } from './chartModel';

/** The level and score charts. They share the selected day, which is the latest until a touch. */
export function DailyCharts({ data: { days, filter } }: { data: ProgressData }): ReactElement {
  const charts = useMemo(
    () => createChartModels(days, getAxisInterval(filter.range, days, filter.today)),
    [days, filter],
  );
  // New data has new objects, so it clears the selection.
  const [touchedDay, setTouchedDay] = useState<DailyTotals | null>(null);
  const touchedIndex = touchedDay ? days.indexOf(touchedDay) : -1;
  const selectedIndex = touchedIndex === -1 ? days.length - 1 : touchedIndex;
  const day = getElement(days, selectedIndex);
  const selectionProps = {
    selectedIndex,
    caption: progressStrings.dayReadout(day.localDate, filter.today, day.sessionCount),
    onSelect: (index: number) => setTouchedDay(getElement(days, index)),
  };

  return (
    <>
      <ChartCard
        {...selectionProps}
        title={progressStrings.level}
        chart={charts.level}
        color="primary"
        mainEntry={{ label: progressStrings.best, value: formatLevel(day.maxN) }}
        otherEntry={{
          kind: 'secondary',
          label: progressStrings.average,
          value: getMeanN(day).toFixed(1),
        }}
      />
      <ChartCard
        {...selectionProps}
        title={progressStrings.score}
        chart={charts.score}
        color="success"
        mainEntry={{
          label: progressStrings.average,
          value: progressStrings.percent(getMeanPercent(day)),
        }}
        otherEntry={{
          kind: 'threshold',
          label: progressStrings.threshold,
          value: progressStrings.percent(RAISE_PERCENT),
        }}
      />
    </>
  );
}
