import type { SqlExecutor } from '@/services/sql/sqlConnection';

/** Session count by profile id. A profile without sessions has no entry. */
export async function selectSessionCounts(sql: SqlExecutor): Promise<Map<string, number>> {
  const rows = await sql.select<{ profileId: string; sessionCount: number }>(
    'SELECT profile_id AS profileId, count(*) AS sessionCount FROM sessions GROUP BY profile_id',
  );
  return new Map(rows.map(({ profileId, sessionCount }) => [profileId, sessionCount]));
}
