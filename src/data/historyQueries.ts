import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';
import type { SqlExecutor, SqlParameter } from '@/services/sql/sqlConnection';

import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRows';

export const HISTORY_PAGE_SIZE = 40;

/** A null field matches every session. */
export interface HistoryFilter {
  profileId: string | null;
  modeId: string | null;
}

/** The sort key of a page's last session. `sessionKey` orders sessions with equal start times. */
export interface HistoryCursor {
  localDate: LocalDate;
  startedAt: string;
  sessionKey: number;
}

export interface HistoryPage {
  /** Newest first. */
  sessions: Session[];
  /** For each date on the page, its matching sessions on all pages. */
  sessionCountsByDate: Record<LocalDate, number>;
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

/** An SQL condition, followed by its parameters. */
type Condition = [sql: string, ...parameters: SqlParameter[]];

/** Omits unused filters, because `? IS NULL OR column = ?` would keep SQLite from using an index. */
function buildWhereClause(
  { profileId, modeId }: HistoryFilter,
  range: Condition | null,
): { clause: string; parameters: SqlParameter[] } {
  const conditions: Condition[] = [];
  if (profileId !== null) conditions.push(['profile_id = ?', profileId]);
  if (modeId !== null) conditions.push(['mode_id = ?', modeId]);
  if (range) conditions.push(range);
  return {
    clause: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

async function selectSessionCountsByDate(
  sql: SqlExecutor,
  filter: HistoryFilter,
  sessions: readonly Session[],
): Promise<Record<LocalDate, number>> {
  const [newest, oldest] = [sessions[0], sessions.at(-1)];
  if (!newest || !oldest) return {};
  const { clause, parameters } = buildWhereClause(filter, [
    'local_date BETWEEN ? AND ?',
    oldest.localDate,
    newest.localDate,
  ]);
  const rows = await sql.select<{ localDate: LocalDate; sessionCount: number }>(
    `SELECT local_date AS localDate, count(*) AS sessionCount FROM sessions ${clause}
     GROUP BY local_date`,
    parameters,
  );
  return Object.fromEntries(rows.map(({ localDate, sessionCount }) => [localDate, sessionCount]));
}

/** The sessions after `cursor`. Keyset paging makes a deep page as fast as the first. */
export async function selectHistoryPage(
  sql: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null = null,
  pageSize = HISTORY_PAGE_SIZE,
): Promise<HistoryPage> {
  const { clause, parameters } = buildWhereClause(
    filter,
    cursor && [
      '(local_date, started_at, session_key) < (?, ?, ?)',
      cursor.localDate,
      cursor.startedAt,
      cursor.sessionKey,
    ],
  );
  // One extra row tells whether another page follows.
  const rows = await sql.select<SessionRow & HistoryCursor>(
    `SELECT session_key AS sessionKey, ${SESSION_COLUMNS} FROM sessions ${clause}
     ORDER BY local_date DESC, started_at DESC, session_key DESC LIMIT ?`,
    [...parameters, pageSize + 1],
  );
  const sessions = rows.slice(0, pageSize).map(({ sessionKey, ...row }) => parseSessionRow(row));
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    sessions,
    sessionCountsByDate: await selectSessionCountsByDate(sql, filter, sessions),
    nextCursor: cursorRow
      ? {
          localDate: cursorRow.localDate,
          startedAt: cursorRow.startedAt,
          sessionKey: cursorRow.sessionKey,
        }
      : null,
  };
}
