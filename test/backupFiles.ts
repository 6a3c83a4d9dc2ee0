import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeSqlConnection } from '@dev/nodeSqlConnection';

import type { Database } from '@/data/database';
import { JSON_FORMAT } from '@/domain/backup/jsonFormat';
import { mergeBackup } from '@/features/backup/mergeBackup';
import { readBackup } from '@/features/backup/readBackup';
import { writeExport } from '@/features/backup/writeExport';

import { NOW_MS } from './builders';
import { createFakeFileTransfer } from './fakes/fileTransfer.fake';
import { storeData } from './storedData';

/** Profiles "Me" and "Experiments", with 3 and 7 sessions. */
export const FIXTURE_TEXT = readFileSync(path.join(__dirname, 'fixtures/backup-v1.json'), 'utf8');

/** The fixture's text after `edit` has changed its parsed contents. */
export function editFixture(edit: (file: any) => unknown) {
  const file = JSON.parse(FIXTURE_TEXT);
  edit(file);
  return JSON.stringify(file);
}

/** The fixture with the value at a dotted path replaced. `undefined` removes the key. */
export function setFixtureField(fieldPath: string, value: unknown) {
  const keys = fieldPath.split('.');
  return editFixture((file) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], file)[keys.at(-1)] = value;
  });
}

export function openEmptyDatabase() {
  return storeData(openNodeSqlConnection(), { profiles: [] });
}

export async function readContent(content: string | Uint8Array) {
  const fileTransfer = createFakeFileTransfer();
  fileTransfer.setFileChoice({ content });
  return readBackup(await fileTransfer.pickFile());
}

export async function importContent(database: Database, content: string | Uint8Array) {
  const backup = await readContent(content);
  return database.runTransaction((sql) => mergeBackup(sql, backup));
}

export async function exportText(
  database: Database,
  request: Partial<Parameters<typeof writeExport>[2]> = {},
  fileTransfer = createFakeFileTransfer(),
) {
  const file = await writeExport(database, fileTransfer, {
    format: JSON_FORMAT,
    profileId: null,
    timeMs: NOW_MS,
    ...request,
  });
  await file.share();
  return fileTransfer.sharedFiles.at(-1).text;
}
