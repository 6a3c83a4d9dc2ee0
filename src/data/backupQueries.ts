import type { LocalData } from '@/domain/backup/importPlan';
import type { SessionRecord } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { selectProfiles } from './profileRepository';
import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRows';

export async function selectLocalData(sql: SqlExecutor): Promise<LocalData> {
  const rows = await sql.select<{ id: string }>('SELECT id FROM sessions');
  return { profiles: await selectProfiles(sql), sessionIds: rows.map(({ id }) => id) };
}

/** In the order of insertion. A null `profileId` selects every profile's sessions. */
export async function selectSessionKeys(
  sql: SqlExecutor,
  profileId: string | null,
): Promise<number[]> {
  const rows = await sql.select<{ sessionKey: number }>(
    `SELECT session_key AS sessionKey FROM sessions
     WHERE profile_id = coalesce(?, profile_id) ORDER BY session_key`,
    [profileId],
  );
  return rows.map(({ sessionKey }) => sessionKey);
}

/** One statement and one row per session, since each row crosses from native code. */
export async function selectSessionRecords(
  sql: SqlExecutor,
  sessionKeys: readonly number[],
): Promise<SessionRecord[]> {
  const rows = await sql.select<SessionRow & { trialsJson: string }>(
    `SELECT ${SESSION_COLUMNS},
            (SELECT json_group_array(json_object(
                      'index', trial_index, 'stimuli', json(stimuli), 'targets', json(targets),
                      'responses', json(responses), 'responseMs', json(response_ms),
                      'answer', answer) ORDER BY trial_index)
             FROM trials WHERE trials.session_key = sessions.session_key) AS trialsJson
     FROM sessions
     WHERE session_key IN (SELECT value FROM json_each(?)) ORDER BY session_key`,
    [JSON.stringify(sessionKeys)],
  );
  return rows.map(({ trialsJson, ...row }) => ({
    session: parseSessionRow(row),
    trials: JSON.parse(trialsJson),
  }));
}
