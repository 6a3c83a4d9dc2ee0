import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { buildProfile, buildSessionResult, OTHER_PROFILE_ID, PROFILE_ID } from '@test/builders';
import { storeData } from '@test/storedData';

import type { Session } from '@/domain/session';

import { selectProgressData, type ProgressFilter } from '../progressQueries';
import { selectDailySessionCounts, selectSessionCounts } from '../sessionCounts';

const TODAY = '2027-01-11';

async function storeSessions(overrides: Partial<Session>[]) {
  const sql = openNodeSqlConnection();
  await storeData(sql, {
    profiles: [buildProfile(), buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' })],
    sessions: overrides.map((fields) => ({
      session: { ...buildSessionResult().session, ...fields },
      trials: [],
    })),
  });
  return sql;
}

async function selectProgress(sessions: Partial<Session>[], range: ProgressFilter['range'] = 7) {
  const filter = { profileId: PROFILE_ID, modeId: 'classic', range, today: TODAY };
  return selectProgressData(await storeSessions(sessions), filter);
}

function buildScores(positionCounts: number[], audioCounts: number[]): Partial<Session> {
  const counts = { position: positionCounts, audio: audioCounts };
  return {
    perStream: (['position', 'audio'] as const).map((stream) => {
      const [hits, misses, falseAlarms] = counts[stream];
      return { stream, hits, misses, falseAlarms, correctRejections: 0, score: 0 };
    }),
  };
}

test('two sessions on one day make one day of totals', async () => {
  const { days } = await selectProgress([
    { n: 2, overall: 5 / 6, durationMs: 66_000 },
    { n: 3, overall: 2 / 3, durationMs: 69_000 },
  ]);

  expect(days).toEqual([
    { localDate: TODAY, sessionCount: 2, maxN: 3, nSum: 5, percentSum: 149, durationMs: 135_000 },
  ]);
});

test.each([
  { range: 7, firstDate: '2027-01-05', earlierDate: '2027-01-04' },
  { range: 30, firstDate: '2026-12-13', earlierDate: '2026-12-12' },
  { range: 365, firstDate: '2026-01-12', earlierDate: '2026-01-11' },
] as const)('$range days start on $firstDate', async ({ range, firstDate, earlierDate }) => {
  const { days } = await selectProgress(
    [{ localDate: firstDate }, { localDate: earlierDate }],
    range,
  );

  expect(days.map(({ localDate }) => localDate)).toEqual([firstDate]);
});

test('all time lists every day oldest first, whatever the order of insertion', async () => {
  const { days } = await selectProgress([{ localDate: TODAY }, { localDate: '2019-06-05' }], 'all');

  expect(days.map(({ localDate }) => localDate)).toEqual(['2019-06-05', TODAY]);
});

test('includes a session dated tomorrow, after travel westward', async () => {
  const { days } = await selectProgress([{ localDate: '2027-01-12' }]);

  expect(days).toHaveLength(1);
});

test('leaves other modes and other profiles out of the days and the streams', async () => {
  const data = await selectProgress([
    { modeId: 'preset.crab-back' },
    { profileId: OTHER_PROFILE_ID },
  ]);

  expect(data).toMatchObject({ days: [], streams: [] });
});

test("pools each stream's counts within the range, in the mode's order", async () => {
  const { streams } = await selectProgress([
    { localDate: '2027-01-04', ...buildScores([9, 9, 9], [9, 9, 9]) },
    { localDate: '2027-01-05', ...buildScores([5, 1, 0], [3, 3, 2]) },
    { localDate: TODAY, ...buildScores([6, 0, 1], [4, 2, 1]) },
  ]);

  expect(streams).toEqual([
    { stream: 'position', hits: 11, misses: 1, falseAlarms: 1 },
    { stream: 'audio', hits: 7, misses: 5, falseAlarms: 3 },
  ]);
});

test("counts the calendar's sessions over all modes and all time", async () => {
  const sql = await storeSessions([
    {},
    { modeId: 'preset.crab-back' },
    { localDate: '2019-06-05' },
    { profileId: OTHER_PROFILE_ID },
  ]);

  expect([...(await selectDailySessionCounts(sql, PROFILE_ID))]).toEqual([
    ['2019-06-05', 1],
    [TODAY, 2],
  ]);
});

test('lists the played modes, most played first', async () => {
  const crabSession = { modeId: 'preset.crab-back', localDate: '2019-06-05' };

  const { modeSessionCounts } = await selectProgress([{}, crabSession, crabSession]);

  expect([...modeSessionCounts]).toEqual([
    ['preset.crab-back', 2],
    ['classic', 1],
  ]);
});

test("counts each profile's sessions", async () => {
  const sql = await storeSessions([
    {},
    {},
    { localDate: '2019-06-05' },
    { profileId: OTHER_PROFILE_ID },
  ]);

  expect(Object.fromEntries(await selectSessionCounts(sql))).toEqual({
    [PROFILE_ID]: 3,
    [OTHER_PROFILE_ID]: 1,
  });
});
