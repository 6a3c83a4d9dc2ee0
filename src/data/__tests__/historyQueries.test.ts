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

import type { SessionRecord } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { selectHistoryPage, type HistoryFilter, type HistoryPage } from '../historyQueries';
import { selectModeSessionCounts } from '../sessionCounts';
import { deleteSession } from '../sessionRepository';

const NO_FILTER = { profileId: null, modeId: null };
const PROFILE_IDS = [PROFILE_ID, OTHER_PROFILE_ID];
const MODE_IDS = ['classic', 'preset.crab-back'];

function buildRecord({ profileId = PROFILE_ID, modeId = 'classic', daysAgo = 0, hour = 9 } = {}) {
  const profile = buildProfile({ id: profileId, modeId });
  return buildSessionResult({ profile, startTimeMs: getTimeDaysAgo(daysAgo, hour) });
}

async function storeSessions(sessions: SessionRecord[]) {
  const sql = openNodeSqlConnection();
  const profiles = [buildProfile(), buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' })];
  await storeData(sql, { profiles, sessions });
  return sql;
}

async function selectAllPages(sql: SqlExecutor, filter: HistoryFilter, pageSize: number) {
  let page: HistoryPage = await selectHistoryPage(sql, filter, null, pageSize);
  const pages = [page];
  while (page.nextCursor) {
    page = await selectHistoryPage(sql, filter, page.nextCursor, pageSize);
    pages.push(page);
  }
  return pages;
}

// Six possible start times, so that most histories have equal timestamps.
const recordsArbitrary = fc.array(
  fc
    .record({
      profileId: fc.constantFrom(...PROFILE_IDS),
      modeId: fc.constantFrom(...MODE_IDS),
      daysAgo: fc.nat(2),
      hour: fc.constantFrom(9, 21),
    })
    .map(buildRecord),
  { maxLength: 25, size: 'max' },
);
const filterArbitrary = fc.record({
  profileId: fc.constantFrom(null, ...PROFILE_IDS),
  modeId: fc.constantFrom(null, ...MODE_IDS),
});

test('paging returns each matching session once, newest and last stored first', async () => {
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      filterArbitrary,
      fc.integer({ min: 1, max: 6 }),
      async (records, filter, pageSize) => {
        const expected = records
          .map(({ session }) => session)
          .filter(({ profileId }) => profileId === (filter.profileId ?? profileId))
          .filter(({ modeId }) => modeId === (filter.modeId ?? modeId))
          .sort((left, right) => left.startedAt.localeCompare(right.startedAt))
          .reverse();

        const pages = await selectAllPages(await storeSessions(records), filter, pageSize);

        expect(pages.flatMap(({ sessions }) => sessions)).toEqual(expected);
      },
    ),
  );
});

test('a full last page has no cursor', async () => {
  const sql = await storeSessions([buildRecord(), buildRecord()]);

  expect((await selectHistoryPage(sql, NO_FILTER, null, 2)).nextCursor).toBeNull();
});

test('keeps a day together when travel puts its sessions out of time order', async () => {
  const records = [8, 9, 10].map((hour) => buildRecord({ hour }));
  records[1].session.localDate = '2027-01-10';

  const { sessions } = await selectHistoryPage(await storeSessions(records), NO_FILTER);

  expect(sessions).toEqual([records[2].session, records[0].session, records[1].session]);
});

test('continues from a cursor whose session was deleted', async () => {
  const [older, newer] = [buildRecord({ hour: 8 }), buildRecord({ hour: 9 })];
  const sql = await storeSessions([older, newer]);
  const { nextCursor } = await selectHistoryPage(sql, NO_FILTER, null, 1);

  await deleteSession(sql, newer.session.id);

  expect((await selectHistoryPage(sql, NO_FILTER, nextCursor)).sessions).toEqual([older.session]);
});

test("counts a day's matching sessions beyond the page", async () => {
  const sql = await storeSessions([
    ...[7, 8, 9].map((hour) => buildRecord({ hour })),
    buildRecord({ profileId: OTHER_PROFILE_ID }),
  ]);

  const page = await selectHistoryPage(sql, { profileId: PROFILE_ID, modeId: null }, null, 1);

  expect(page.sessionCountsByDate).toEqual({ '2027-01-11': 3 });
});

test("lists a profile's modes, most played first", async () => {
  const sql = await storeSessions([
    buildRecord(),
    buildRecord({ modeId: 'preset.crab-back' }),
    buildRecord({ modeId: 'preset.crab-back' }),
    buildRecord({ modeId: 'audio', profileId: OTHER_PROFILE_ID }),
  ]);

  expect([...(await selectModeSessionCounts(sql, PROFILE_ID))]).toEqual([
    ['preset.crab-back', 2],
    ['classic', 1],
  ]);
});

test("sums a mode's sessions over every profile", async () => {
  const sql = await storeSessions([buildRecord(), buildRecord({ profileId: OTHER_PROFILE_ID })]);

  expect([...(await selectModeSessionCounts(sql, null))]).toEqual([['classic', 2]]);
});
