import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';
import { getCurrentStreak } from '@/domain/streak';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { selectDailySessionCounts } from './sessionCounts';
import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRows';

export interface HomeData {
  /** Newest first. */
  todaySessions: Session[];
  trainingDates: LocalDate[];
  streak: number;
}

export async function selectHomeData(
  sql: SqlExecutor,
  profileId: string,
  today: LocalDate,
): Promise<HomeData> {
  const sessionRows = await sql.select<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions
     WHERE profile_id = ? AND local_date = ? ORDER BY started_at DESC`,
    [profileId, today],
  );
  const trainingDates = [...(await selectDailySessionCounts(sql, profileId)).keys()];
  return {
    todaySessions: sessionRows.map(parseSessionRow),
    trainingDates,
    streak: getCurrentStreak(trainingDates, today),
  };
}
