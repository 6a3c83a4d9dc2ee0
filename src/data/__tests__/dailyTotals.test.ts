import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import {
  buildProfile,
  buildSessionResult,
  getTimeDaysAgo,
  OTHER_PROFILE_ID,
  PROFILE_ID,
} from '@test/builders';
import { storeData } from '@test/storedData';
import * as fc from 'fast-check';

import { getOverallPercent } from '@/domain/scoring';
import type { Session } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { deleteProfile, upsertProfile } from '../profileRepository';
import { insertSessions } from '../sessionWriter';

const PROFILES = [buildProfile(), buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' })];

const sessionArbitrary = fc.record({
  profile: fc.constantFrom(...PROFILES),
  modeId: fc.constantFrom('classic', 'preset.arithmetic'),
  currentN: fc.integer({ min: 1, max: 4 }),
  daysAgo: fc.nat(1),
  errorRate: fc.constantFrom(0, 0.2, 0.6),
});

const changeArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ inserted: fc.array(sessionArbitrary, { maxLength: 5 }) }) },
  { weight: 4, arbitrary: fc.record({ deletedIndex: fc.nat() }) },
  { weight: 1, arbitrary: fc.record({ deletedProfile: fc.constantFrom(...PROFILES) }) },
);

type Change = typeof changeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies `change` to the database, and returns the sessions that it should then hold. */
async function applyChange(sql: SqlExecutor, sessions: Session[], change: Change) {
  if ('inserted' in change) {
    const records = change.inserted.map(({ profile, modeId, currentN, daysAgo, errorRate }) =>
      buildSessionResult({
        profile: { ...profile, modeId, currentN },
        startTimeMs: getTimeDaysAgo(daysAgo),
        errorRate,
      }),
    );
    await insertSessions(sql, records);
    return [...sessions, ...records.map(({ session }) => session)];
  }
  if ('deletedIndex' in change) {
    const deletedId = sessions[change.deletedIndex % sessions.length]?.id ?? null;
    await sql.run('DELETE FROM sessions WHERE id = ?', [deletedId]);
    return sessions.filter(({ id }) => id !== deletedId);
  }
  await deleteProfile(sql, change.deletedProfile.id);
  await upsertProfile(sql, change.deletedProfile);
  return sessions.filter(({ profileId }) => profileId !== change.deletedProfile.id);
}

function sumValues<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function groupByDay(sessions: Session[]) {
  const getKey = (session: Session) => session.profileId + session.modeId + session.localDate;
  return [...new Set(sessions.map(getKey))].map((key) => {
    const group = sessions.filter((session) => getKey(session) === key);
    const [{ profileId, modeId, localDate }] = group;
    return { key: { profile_id: profileId, mode_id: modeId, local_date: localDate }, group };
  });
}

function recomputeDailyTotals(sessions: Session[]) {
  return groupByDay(sessions).map(({ key, group }) => ({
    ...key,
    session_count: group.length,
    max_n: Math.max(...group.map(({ n }) => n)),
    n_sum: sumValues(group, ({ n }) => n),
    percent_sum: sumValues(group, getOverallPercent),
    duration_ms: sumValues(group, ({ durationMs }) => durationMs),
  }));
}

function recomputeStreamTotals(sessions: Session[]) {
  return groupByDay(sessions).flatMap(({ key, group }) =>
    group[0].perStream.map(({ stream }, index) => ({
      ...key,
      stream,
      hits: sumValues(group, ({ perStream }) => perStream[index].hits),
      misses: sumValues(group, ({ perStream }) => perStream[index].misses),
      false_alarms: sumValues(group, ({ perStream }) => perStream[index].falseAlarms),
    })),
  );
}

test.each([
  { table: 'daily_totals', recomputeRows: recomputeDailyTotals },
  { table: 'daily_stream_totals', recomputeRows: recomputeStreamTotals },
])('$table equals a recomputation after any insertions and deletions', ({ table, recomputeRows }) =>
  fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { minLength: 5 }), async (changes) => {
      const sql = openNodeSqlConnection();
      await storeData(sql, { profiles: PROFILES });
      let sessions: Session[] = [];

      for (const change of changes) sessions = await applyChange(sql, sessions, change);

      const rows = await sql.select<object>(`SELECT * FROM ${table}`);
      expect(new Set(rows.map((row) => ({ ...row })))).toEqual(
        new Set<object>(recomputeRows(sessions)),
      );
    }),
  ),
);

test.each([
  { overall: 29 / 100, percent: 29 },
  { overall: 29 / 50, percent: 58 },
  { overall: 39 / 49, percent: 79 },
])('totals a score of $overall as $percent%', async ({ overall, percent }) => {
  const sql = openNodeSqlConnection();
  const { session, trials } = buildSessionResult();

  await storeData(sql, { sessions: [{ session: { ...session, overall }, trials }] });

  expect(
    await sql.select('SELECT percent_sum FROM daily_totals WHERE profile_id = ?', [PROFILE_ID]),
  ).toEqual([{ percent_sum: percent }]);
});
