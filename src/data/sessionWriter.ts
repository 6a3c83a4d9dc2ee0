import type { SessionRecord, SessionResult } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

/** Two statements for any number of records, since each one crosses to native code. */
export async function insertSessions(
  sql: SqlExecutor,
  records: readonly SessionRecord[],
): Promise<void> {
  await sql.run(
    `INSERT INTO sessions
       (id, profile_id, mode_id, n, trial_count, started_at, local_date, duration_ms, settings,
        per_stream, overall, level_change, source)
     SELECT value ->> 'id', value ->> 'profileId', value ->> 'modeId', value ->> 'n',
            value ->> 'trials', value ->> 'startedAt', value ->> 'localDate',
            value ->> 'durationMs', value -> 'settings', value -> 'perStream', value ->> 'overall',
            value ->> 'levelChange', value ->> 'source'
     FROM json_each(?)`,
    [JSON.stringify(records.map(({ session }) => session))],
  );
  await sql.run(
    `INSERT INTO trials
       (session_key, trial_index, stimuli, targets, responses, response_ms, answer)
     SELECT session_key, trial.value ->> 'index', trial.value -> 'stimuli',
            trial.value -> 'targets', trial.value -> 'responses', trial.value -> 'responseMs',
            trial.value ->> 'answer'
     FROM json_each(?) AS record
     CROSS JOIN sessions ON sessions.id = record.key
     CROSS JOIN json_each(record.value) AS trial`,
    [
      JSON.stringify(
        Object.fromEntries(records.map(({ session, trials }) => [session.id, trials])),
      ),
    ],
  );
}

/** Stores a finished session with its trials, and the profile's new level. */
export async function saveSession(sql: SqlExecutor, result: SessionResult): Promise<void> {
  await insertSessions(sql, [result]);
  await sql.run('UPDATE profiles SET current_n = ?, fail_streak = ? WHERE id = ?', [
    result.adaptation.currentN,
    result.adaptation.failStreak,
    result.session.profileId,
  ]);
}
