import type { SessionRecord } from '@/domain/session';
import type { Trial } from '@/domain/trials';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRows';

type TrialRow = Pick<Trial, 'index' | 'answer'> &
  Record<'stimuli' | 'targets' | 'responses' | 'responseMs', string>;

function parseTrialRow(row: TrialRow): Trial {
  return {
    ...row,
    stimuli: JSON.parse(row.stimuli),
    targets: JSON.parse(row.targets),
    responses: JSON.parse(row.responses),
    responseMs: JSON.parse(row.responseMs),
  };
}

/** Null when no session has this id. */
export async function selectSessionRecord(
  sql: SqlExecutor,
  sessionId: string,
): Promise<SessionRecord | null> {
  const [sessionRow] = await sql.select<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [sessionId],
  );
  if (!sessionRow) return null;
  const trialRows = await sql.select<TrialRow>(
    `SELECT trial_index AS "index", stimuli, targets, responses, response_ms AS responseMs, answer
     FROM trials WHERE session_key = (SELECT session_key FROM sessions WHERE id = ?)
     ORDER BY trial_index`,
    [sessionId],
  );
  return { session: parseSessionRow(sessionRow), trials: trialRows.map(parseTrialRow) };
}

/** Its trials go with it. The profile's level is not touched. */
export function deleteSession(sql: SqlExecutor, sessionId: string): Promise<void> {
  return sql.run('DELETE FROM sessions WHERE id = ?', [sessionId]);
}
