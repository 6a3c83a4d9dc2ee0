import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { buildProfile, buildSessionResult } from '@test/builders';
import { storeData } from '@test/storedData';

import { deleteSession, selectSessionRecord } from '../sessionRepository';

test('reads a session back with its trials and answers', async () => {
  const profile = buildProfile({ modeId: 'position-arithmetic' });
  const { session, trials } = buildSessionResult({ profile, errorRate: 0.3 });
  const sql = openNodeSqlConnection();
  await storeData(sql, { sessions: [buildSessionResult(), { session, trials }] });

  expect(await selectSessionRecord(sql, session.id)).toEqual({ session, trials });
});

test("deleting a session deletes its trials and no other session's", async () => {
  const [deleted, kept] = [buildSessionResult(), buildSessionResult()];
  const sql = openNodeSqlConnection();
  await storeData(sql, { sessions: [deleted, kept] });

  await deleteSession(sql, deleted.session.id);

  expect(await sql.select('SELECT trial_index FROM trials')).toHaveLength(kept.trials.length);
});
