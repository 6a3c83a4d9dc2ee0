import type { LocalDate } from '@/domain/localDate';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { selectTuples } from './selectTuples';

/** Session count by profile id. A profile without sessions has no entry. */
export async function selectSessionCounts(sql: SqlExecutor): Promise<Map<string, number>> {
  const rows = await sql.select<{ profileId: string; sessionCount: number }>(
    `SELECT profile_id AS profileId, sum(session_count) AS sessionCount
     FROM daily_totals GROUP BY profile_id`,
  );
  return new Map(rows.map(({ profileId, sessionCount }) => [profileId, sessionCount]));
}

/** The profile's session count over all modes for each date that has a session, oldest first. */
export async function selectDailySessionCounts(
  sql: SqlExecutor,
  profileId: string,
): Promise<Map<LocalDate, number>> {
  const entries = await selectTuples<[LocalDate, number]>(
    sql,
    `SELECT json_array(local_date, sum(session_count)) AS tuple
     FROM daily_totals WHERE profile_id = ? GROUP BY local_date ORDER BY local_date`,
    [profileId],
  );
  return new Map(entries);
}

/** Session count by mode id, most played first. A null `profileId` covers every profile. */
export async function selectModeSessionCounts(
  sql: SqlExecutor,
  profileId: string | null,
): Promise<Map<string, number>> {
  // The subquery lets the primary key skip the other profiles.
  const rows = await sql.select<{ modeId: string; sessionCount: number }>(
    `SELECT mode_id AS modeId, sum(session_count) AS sessionCount
     FROM daily_totals WHERE profile_id IN (SELECT id FROM profiles WHERE id = coalesce(?, id))
     GROUP BY mode_id ORDER BY sessionCount DESC, mode_id`,
    [profileId],
  );
  return new Map(rows.map(({ modeId, sessionCount }) => [modeId, sessionCount]));
}
