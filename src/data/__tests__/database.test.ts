import { buildProfile, buildSessionResult } from '@test/builders';
import { createSqlStorage } from '@test/fakes/sqlStorage.fake';
import { dumpDatabase, expectAtomicWrite } from '@test/faultInjection';
import { storeData } from '@test/storedData';

import { openDatabase } from '../database';
import { NewerDatabaseError } from '../migrations';
import { selectProfiles, upsertProfile } from '../profileRepository';
import { insertSessions, saveSession } from '../sessionWriter';

function hasRejected(promise: Promise<unknown>) {
  return promise.then(
    () => false,
    () => true,
  );
}

describe('opening', () => {
  test('migrates entirely or not at all', async () => {
    await expectAtomicWrite(async () => {
      const storage = createSqlStorage();
      return { storage, runWrite: () => hasRejected(openDatabase(storage.connection)) };
    });
  });

  test('leaves a database of a newer version untouched', async () => {
    const { connection } = createSqlStorage();
    await storeData(connection);
    await connection.execute('PRAGMA user_version = 99');
    const dumpBefore = await dumpDatabase(connection);

    await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

    expect(await dumpDatabase(connection)).toBe(dumpBefore);
  });
});

test('a write that starts during a failing transaction is not rolled back with it', async () => {
  const database = await storeData(createSqlStorage().connection);

  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await upsertProfile(sql, buildProfile({ currentN: 9 }));
      throw new Error('Scripted failure');
    }),
    database.runTransaction((sql) => sql.run('UPDATE profiles SET fail_streak = 1')),
  ]);

  expect(await database.runQuery(selectProfiles)).toMatchObject([{ currentN: 2, failStreak: 1 }]);
});

test('saves a session, its trials and the new level entirely or not at all', async () => {
  const result = buildSessionResult();
  await expectAtomicWrite(async () => {
    const storage = createSqlStorage();
    const database = await storeData(storage.connection);
    return {
      storage,
      runWrite: () => hasRejected(database.runTransaction((sql) => saveSession(sql, result))),
    };
  });
});

test('updating a profile keeps its sessions', async () => {
  const storage = createSqlStorage();
  await storeData(storage.connection, { sessions: [buildSessionResult()] });

  await upsertProfile(storage.connection, buildProfile({ name: 'Renamed' }));

  expect(await storage.countRows('sessions')).toBe(1);
});

test('a profile name with SQL in it stays text', async () => {
  const profile = buildProfile({ name: "'); DROP TABLE profiles;--" });
  const database = await storeData(createSqlStorage().connection, { profiles: [profile] });

  expect(await database.runQuery(selectProfiles)).toEqual([profile]);
});

describe('constraints', () => {
  test.each([{ currentN: 13 }, { failStreak: 3 }, { name: '' }])(
    'reject a profile with %p',
    async (overrides) => {
      const { connection } = createSqlStorage();
      await storeData(connection);

      await expect(upsertProfile(connection, buildProfile(overrides))).rejects.toThrow(/CHECK/);
    },
  );

  test('reject a session without its profile', async () => {
    const { connection } = createSqlStorage();
    await storeData(connection, { profiles: [] });
    const result = buildSessionResult();

    await expect(insertSessions(connection, [result])).rejects.toThrow(/FOREIGN KEY/);
  });
});
