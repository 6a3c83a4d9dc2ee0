import type { LatestLevels } from '@/domain/modeChoice';
import { MODES } from '@/domain/modes';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

/** One index seek per mode, so the time does not grow with the history. */
export async function selectLatestLevels(
  sql: SqlExecutor,
  profileId: string,
): Promise<LatestLevels> {
  const rows = await sql.select<{ modeId: string; level: number | null }>(
    `SELECT modes.value AS modeId,
            (SELECT n + level_change FROM sessions
             WHERE profile_id = ? AND mode_id = modes.value
             ORDER BY local_date DESC, started_at DESC LIMIT 1) AS level
     FROM json_each(?) AS modes`,
    [profileId, JSON.stringify(MODES.map(({ id }) => id))],
  );
  return new Map(rows.flatMap(({ modeId, level }) => (level === null ? [] : [[modeId, level]])));
}
