import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';
import { getCurrentStreak } from '@/domain/streak';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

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
  const dateRows = await sql.select<{ localDate: LocalDate }>(
    'SELECT DISTINCT local_date AS localDate FROM sessions WHERE profile_id = ?',
    [profileId],
  );
  const trainingDates = dateRows.map(({ localDate }) => localDate);
  return {
    todaySessions: sessionRows.map(parseSessionRow),
    trainingDates,
    streak: getCurrentStreak(trainingDates, today),
  };
}
