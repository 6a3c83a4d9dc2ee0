import { useCallback, useState, type ReactElement } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { selectProgressData } from '@/data/progressQueries';
import { PROGRESS_RANGES, type ProgressRange } from '@/domain/progress';
import { progressStrings } from '@/i18n/progressStrings';
import type { SqlExecutor } from '@/services/sql/sqlConnection';
import { useToday } from '@/state/contexts';
import { useActiveProfile } from '@/state/selectors';
import { useQuery } from '@/state/useQuery';

import { ProgressReport } from './ProgressReport';

const RANGE_OPTIONS = PROGRESS_RANGES.map((range) => ({
  value: range,
  label: progressStrings.rangeName(range),
}));

export function ProgressScreen(): ReactElement {
  const { id: profileId, modeId: activeModeId } = useActiveProfile();
  const today = useToday();
  const [range, setRange] = useState<ProgressRange>(30);
  const [chosenModeId, setChosenModeId] = useState<string | null>(null);
  const modeId = chosenModeId ?? activeModeId;
  const query = useQuery(
    useCallback(
      (sql: SqlExecutor) => selectProgressData(sql, { profileId, modeId, range, today }),
      [profileId, modeId, range, today],
    ),
  );

  const header = (
    <>
      <ScreenHeader title={progressStrings.title} exit="close" />
      <SegmentedControl
        label={progressStrings.range}
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(data) => (
          <ProgressReport data={data} onChangeMode={setChosenModeId} onChangeRange={setRange} />
        )}
      </QueryView>
    </Screen>
  );
}
