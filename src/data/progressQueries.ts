import type { LocalDate } from '@/domain/localDate';
import { getMode } from '@/domain/modes';
import {
  getSessionInterval,
  type DailyTotals,
  type ProgressRange,
  type StreamTotals,
} from '@/domain/progress';
import type { SqlExecutor, SqlParameter } from '@/services/sql/sqlConnection';

import { selectTuples } from './selectTuples';
import { selectModeSessionCounts } from './sessionCounts';

export interface ProgressFilter {
  profileId: string;
  modeId: string;
  range: ProgressRange;
  today: LocalDate;
}

export interface ProgressData {
  /** The filter that this data answers, which lags the controls while a query runs. */
  filter: ProgressFilter;
  /** The days that match the filter, oldest first. */
  days: DailyTotals[];
  /** The totals that match the filter, in the mode's order of streams. */
  streams: StreamTotals[];
  /** Over all time, most played mode first. */
  modeSessionCounts: Map<string, number>;
}

const FILTER_CONDITION = 'profile_id = ? AND mode_id = ? AND local_date BETWEEN ? AND ?';

function getFilterParameters({ profileId, modeId, range, today }: ProgressFilter): SqlParameter[] {
  const { firstDate, lastDate } = getSessionInterval(range, today);
  return [profileId, modeId, firstDate, lastDate];
}

async function selectDailyTotals(sql: SqlExecutor, filter: ProgressFilter): Promise<DailyTotals[]> {
  const tuples = await selectTuples<[LocalDate, number, number, number, number, number]>(
    sql,
    `SELECT json_array(local_date, session_count, max_n, n_sum, percent_sum, duration_ms) AS tuple
     FROM daily_totals WHERE ${FILTER_CONDITION} ORDER BY local_date`,
    getFilterParameters(filter),
  );
  return tuples.map(([localDate, sessionCount, maxN, nSum, percentSum, durationMs]) => ({
    localDate,
    sessionCount,
    maxN,
    nSum,
    percentSum,
    durationMs,
  }));
}

async function selectStreamTotals(
  sql: SqlExecutor,
  filter: ProgressFilter,
): Promise<StreamTotals[]> {
  const { streams } = getMode(filter.modeId);
  // Naming the streams lets the primary key serve the date range.
  const rows = await sql.select<StreamTotals>(
    `SELECT stream, sum(hits) AS hits, sum(misses) AS misses, sum(false_alarms) AS falseAlarms
     FROM daily_stream_totals
     WHERE ${FILTER_CONDITION} AND stream IN (SELECT value FROM json_each(?))
     GROUP BY stream`,
    [...getFilterParameters(filter), JSON.stringify(streams)],
  );
  return rows.sort((left, right) => streams.indexOf(left.stream) - streams.indexOf(right.stream));
}

export async function selectProgressData(
  sql: SqlExecutor,
  filter: ProgressFilter,
): Promise<ProgressData> {
  return {
    filter,
    days: await selectDailyTotals(sql, filter),
    streams: await selectStreamTotals(sql, filter),
    modeSessionCounts: await selectModeSessionCounts(sql, filter.profileId),
  };
}
