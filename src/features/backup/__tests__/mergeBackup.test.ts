import { editFixture, FIXTURE_TEXT, importContent, readContent } from '@test/backupFiles';
import { buildProfile, buildSessionResult } from '@test/builders';
import { createSqlStorage } from '@test/fakes/sqlStorage.fake';
import { dumpDatabase, expectAtomicWrite } from '@test/faultInjection';
import { storeData } from '@test/storedData';

import { selectEntitlement } from '@/data/entitlementRepository';
import { selectProfiles } from '@/data/profileRepository';
import { selectSessionCounts } from '@/data/sessionCounts';
import { saveSession } from '@/data/sessionWriter';
import { createRange } from '@/domain/arrays';

import { mergeBackup } from '../mergeBackup';
import { BATCH_SIZE } from '../processInBatches';

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Two batches. */
const LONG_HISTORY_TEXT = editFixture((file) => {
  const [session] = file.sessions;
  file.sessions = createRange(BATCH_SIZE + 1).map((index) => ({ ...session, id: createId(index) }));
});

async function openStorage(data = {}) {
  const storage = createSqlStorage();
  return { storage, database: await storeData(storage.connection, data) };
}

it('keeps the local name, level and settings of a profile whose id exists', async () => {
  const { id } = JSON.parse(FIXTURE_TEXT).profiles[0];
  const profile = buildProfile({ id, name: 'Local', currentN: 7, settings: { gridSize: 4 } });
  const { database } = await openStorage({ profiles: [profile] });
  await importContent(database, FIXTURE_TEXT);
  expect(await database.runQuery(selectProfiles)).toContainEqual(profile);
});

it('adds sessions to a profile whose id exists', async () => {
  const profile = buildProfile({ id: JSON.parse(FIXTURE_TEXT).profiles[0].id });
  const sessions = [buildSessionResult({ profile })];
  const { database } = await openStorage({ profiles: [profile], sessions });
  await importContent(database, FIXTURE_TEXT);
  expect((await database.runQuery(selectSessionCounts)).get(profile.id)).toBe(4);
});

it('does not take an entitlement from the file', async () => {
  const { database } = await openStorage();
  await importContent(
    database,
    editFixture((file) => Object.assign(file, { entitlement: { premium: true } })),
  );
  expect(await database.runQuery(selectEntitlement)).toBeNull();
});

it('stores nothing when the profile limit would be exceeded', async () => {
  const profiles = createRange(9).map((index) =>
    buildProfile({ id: createId(index), name: `Profile ${index}` }),
  );
  const { database } = await openStorage({ profiles });
  const dumpBefore = await database.runQuery(dumpDatabase);
  await expect(importContent(database, FIXTURE_TEXT)).rejects.toThrow('9 local and 2 new');
  expect(await database.runQuery(dumpDatabase)).toBe(dumpBefore);
});

it('is atomic when any statement fails', async () => {
  const backup = await readContent(LONG_HISTORY_TEXT);
  await expectAtomicWrite(async () => {
    const { storage, database } = await openStorage();
    const runWrite = () =>
      database
        .runTransaction((sql) => mergeBackup(sql, backup))
        .then(
          () => false,
          () => true,
        );
    return { storage, runWrite };
  });
});

describe('a session that is saved between two batches of an import', () => {
  async function importWithConcurrentSave({ shouldImportFail }) {
    const { storage, database } = await openStorage();
    const backup = await readContent(LONG_HISTORY_TEXT);
    let savePromise;
    function handleProgress(progress) {
      if (progress === 1 && shouldImportFail) throw new Error('Injected failure of the import');
      if (progress === 0) return;
      savePromise ??= database.runTransaction((sql) => saveSession(sql, buildSessionResult()));
    }
    await Promise.allSettled([
      database.runTransaction((sql) => mergeBackup(sql, backup, handleProgress)),
    ]);
    await savePromise;
    return storage.countRows('sessions');
  }

  it('is stored along with the import', async () => {
    expect(await importWithConcurrentSave({ shouldImportFail: false })).toBe(BATCH_SIZE + 2);
  });

  it('is stored when the import rolls back', async () => {
    expect(await importWithConcurrentSave({ shouldImportFail: true })).toBe(1);
  });
});
