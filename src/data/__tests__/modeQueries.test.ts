import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import {
  buildProfile,
  buildSessionResult,
  getTimeDaysAgo,
  OTHER_PROFILE_ID,
  PROFILE_ID,
} from '@test/builders';
import { storeData, type StoredData } from '@test/storedData';

import { selectLatestLevels } from '../modeQueries';

async function selectStoredLevels(data: StoredData) {
  const database = await storeData(openNodeSqlConnection(), data);
  return Object.fromEntries(await database.runQuery((sql) => selectLatestLevels(sql, PROFILE_ID)));
}

/** A perfect session, whose `levelChange` is +1. */
function buildRaisedSession(modeId: string, currentN: number, startTimeMs: number) {
  return buildSessionResult({ profile: buildProfile({ modeId, currentN }), startTimeMs });
}

test('gives n + levelChange of the latest session of each played mode', async () => {
  const sessions = [
    buildRaisedSession('classic', 3, getTimeDaysAgo(0, 10)),
    buildRaisedSession('classic', 5, getTimeDaysAgo(0, 9)),
    buildRaisedSession('classic', 7, getTimeDaysAgo(1, 20)),
    buildRaisedSession('position', 8, getTimeDaysAgo(2)),
  ];

  expect(await selectStoredLevels({ sessions })).toEqual({ classic: 4, position: 9 });
});

test("ignores another profile's sessions", async () => {
  const profile = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });

  const levels = await selectStoredLevels({
    profiles: [buildProfile(), profile],
    sessions: [buildSessionResult({ profile })],
  });

  expect(levels).toEqual({});
});
