import { exportText } from '@test/backupFiles';
import { buildProfile, buildSessionResult, OTHER_PROFILE_ID, PROFILE_ID } from '@test/builders';
import { createFakeFileTransfer } from '@test/fakes/fileTransfer.fake';
import { createSqlStorage } from '@test/fakes/sqlStorage.fake';
import { storeData } from '@test/storedData';

import { deleteProfile } from '@/data/profileRepository';
import { createRange } from '@/domain/arrays';
import { JSON_FORMAT } from '@/domain/backup/jsonFormat';

import { BATCH_SIZE } from '../processInBatches';
import { ExportTooLargeError } from '../writeExport';

const otherProfile = buildProfile({ id: OTHER_PROFILE_ID, name: '記憶' });

/** Two batches. */
const sessions = [
  ...createRange(BATCH_SIZE).map(() => buildSessionResult()),
  buildSessionResult({ profile: otherProfile }),
];

let storage;
let database;
let fileTransfer;

beforeEach(async () => {
  storage = createSqlStorage();
  database = await storeData(storage.connection, {
    profiles: [buildProfile(), otherProfile],
    sessions,
    isPremium: true,
  });
  fileTransfer = createFakeFileTransfer();
});

it('names the file by the local date', async () => {
  await exportText(database, {}, fileTransfer);
  expect(fileTransfer.sharedFiles).toMatchObject([
    { name: 'backspan-2027-01-11.json', mimeType: 'application/json' },
  ]);
});

it('writes no entitlement, reminder or preference', async () => {
  expect(Object.keys(JSON.parse(await exportText(database)))).toEqual([
    'format',
    'schemaVersion',
    'exportedAt',
    'profiles',
    'sessions',
  ]);
});

it('writes only the given profile and its sessions', async () => {
  const file = JSON.parse(await exportText(database, { profileId: OTHER_PROFILE_ID }));
  expect(file).toMatchObject({ profiles: [otherProfile], sessions: [sessions.at(-1).session] });
});

it('reports progress per batch', async () => {
  const onProgress = jest.fn();
  await exportText(database, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [BATCH_SIZE / sessions.length], [1]]);
});

it('is a snapshot when a profile is deleted meanwhile', async () => {
  const onProgress = () => void database.runTransaction((sql) => deleteProfile(sql, PROFILE_ID));
  const file = JSON.parse(await exportText(database, { onProgress }));
  expect(file.sessions).toHaveLength(sessions.length);
});

it.each([
  ['the header', 0],
  ['the first batch', 1],
  ['the last batch', 2],
  ['the footer', 3],
])('leaves no file when writing %s fails', async (_part, failureIndex) => {
  fileTransfer.setWriteFailure((writeIndex) => writeIndex === failureIndex);
  await expect(exportText(database, {}, fileTransfer)).rejects.toThrow('Injected failure');
  expect(fileTransfer.cachedFileNames.size).toBe(0);
});

it('leaves no file when reading the trials fails', async () => {
  storage.setFailure((statement) => statement.includes('FROM trials'));
  await expect(exportText(database, {}, fileTransfer)).rejects.toThrow('Injected failure');
  expect(fileTransfer.cachedFileNames.size).toBe(0);
});

describe('the size limit', () => {
  async function exportWithSpareBytes(spareByteCount) {
    const maxByteCount = Buffer.byteLength(await exportText(database)) + spareByteCount;
    return exportText(database, { format: { ...JSON_FORMAT, maxByteCount } });
  }

  it('allows a file of exactly that many bytes', async () => {
    await expect(exportWithSpareBytes(0)).resolves.toContain('記憶');
  });

  it('refuses a file of one more byte', async () => {
    await expect(exportWithSpareBytes(-1)).rejects.toBeInstanceOf(ExportTooLargeError);
  });
});
