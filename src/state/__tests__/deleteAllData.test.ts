import { buildSessionResult } from '@test/builders';
import { createFakeServices } from '@test/fakeServices';
import { expectAtomicWrite } from '@test/faultInjection';
import { storeData } from '@test/storedData';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { DEFAULT_REMINDER } from '@/domain/reminder';

import { loadAppStores } from '../appStores';
import { deleteAllData } from '../deleteAllData';

const sessionResult = buildSessionResult();

async function createStoresWithData() {
  const services = createFakeServices();
  await storeData(services.storage.rawConnection, {
    preferences: { theme: 'dark' },
    isPremium: true,
  });
  const stores = await loadAppStores(services);
  await stores.sessionStore.getState().saveResult(sessionResult);
  await stores.reminderStore.getState().updateReminder((old) => ({ ...old, enabled: true }));
  services.fileTransfer.createExportFile('backup.json', 'application/json');
  return stores;
}

let stores;
let storage;

beforeEach(async () => {
  stores = await createStoresWithData();
  storage = stores.services.storage;
});

test('leaves rows only in the entitlement table', async () => {
  await deleteAllData(stores);

  const tables = await storage.rawConnection.select(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowCounts = await Promise.all(tables.map(({ name }) => storage.countRows(name)));
  expect(tables.filter((_table, index) => rowCounts[index] > 0)).toEqual([{ name: 'entitlement' }]);
});

test('keeps premium', async () => {
  await deleteAllData(stores);

  expect(stores.dataStore.getState().isPremium).toBe(true);
});

test('resets the stores in memory', async () => {
  await deleteAllData(stores);

  expect(stores.dataStore.getState().profiles).toEqual([]);
  expect(stores.preferencesStore.getState().preferences).toEqual(DEFAULT_PREFERENCES);
  expect(stores.reminderStore.getState().reminder).toEqual(DEFAULT_REMINDER);
  expect(stores.sessionStore.getState().finishedSession).toBeNull();
});

test('cancels the notifications', async () => {
  await deleteAllData(stores);

  expect(stores.services.scheduler.getPendingNotifications()).toEqual([]);
});

test('deletes cached export files', async () => {
  await deleteAllData(stores);

  expect(stores.services.fileTransfer.cachedFileNames.size).toBe(0);
});

test('compacts the database and truncates its log', async () => {
  expect(await deleteAllData(stores)).toBe('deleted');

  expect(storage.statements).toEqual(
    expect.arrayContaining(['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']),
  );
});

test('is atomic when any one statement fails', async () => {
  await expectAtomicWrite(async () => {
    const scenarioStores = await createStoresWithData();
    return {
      storage: scenarioStores.services.storage,
      runWrite: async () => (await deleteAllData(scenarioStores)) === 'failed',
    };
  });
});

test('keeps the preferences, notifications and files when the transaction fails', async () => {
  storage.setFailure((statement) => statement === 'COMMIT');

  await deleteAllData(stores);

  expect(stores.preferencesStore.getState().preferences.theme).toBe('dark');
  expect(stores.services.scheduler.getPendingNotifications()).toHaveLength(7);
  expect(stores.services.fileTransfer.cachedFileNames.size).toBe(1);
});

test.each(['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)'])(
  'reports a failed cleanup when %s fails',
  async (failingStatement) => {
    storage.setFailure((statement) => statement === failingStatement);

    expect(await deleteAllData(stores)).toBe('cleanupFailed');
  },
);

test.each([
  ['scheduler', 'schedule'],
  ['fileTransfer', 'deleteCachedFiles'],
])('reports a failed cleanup when %s.%s fails', async (serviceName, methodName) => {
  jest.spyOn(stores.services[serviceName], methodName).mockRejectedValue(new Error('Scripted'));

  expect(await deleteAllData(stores)).toBe('cleanupFailed');
});
