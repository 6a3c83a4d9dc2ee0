import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { createSimulatedTrainee } from '@dev/simulatedTrainee';
import {
  exportText,
  FIXTURE_TEXT,
  importContent,
  openEmptyDatabase,
  setFixtureField,
} from '@test/backupFiles';
import { buildProfile, NOW_MS } from '@test/builders';
import { dumpDatabase } from '@test/faultInjection';
import { storeData } from '@test/storedData';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { selectProfiles } from '@/data/profileRepository';
import { selectSessionRecord } from '@/data/sessionRepository';
import { BackupError } from '@/domain/backup/backupError';
import { getMode, MODES } from '@/domain/modes';
import { profileNameSchema } from '@/domain/profile';
import { scoreSession } from '@/domain/scoring';

async function exportSimulatedHistory(seed, sessionCount) {
  const trainee = createSimulatedTrainee({ sessionCount, modes: 'all', seed, endTimeMs: NOW_MS });
  const sessions = [...trainee.sessions];
  const profiles = [trainee.getProfile()];
  const database = await storeData(openNodeSqlConnection(), { profiles, sessions });
  return { sessions, text: await exportText(database) };
}

/** Passes if `content` is rejected with a cause, or stores sessions that agree with their trials. */
async function expectRejectedOrValid(content) {
  const database = await openEmptyDatabase();
  const plan = await importContent(database, content).catch((error) => {
    expect(error).toBeInstanceOf(BackupError);
    return { newSessions: [] };
  });
  for (const { id } of plan.newSessions) {
    const { session, trials } = await database.runQuery((sql) => selectSessionRecord(sql, id));
    const score = scoreSession({ mode: getMode(session.modeId), n: session.n, trials });
    expect(session).toMatchObject({ ...score, trials: trials.length });
  }
}

function getFieldPaths(value, parentPath = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...parentPath, key],
    ...getFieldPaths(value[key], [...parentPath, key]),
  ]);
}

it('exports the version 1 fixture again, equal except for exportedAt and source', async () => {
  const database = await openEmptyDatabase();
  await importContent(database, FIXTURE_TEXT);
  const fixture = JSON.parse(FIXTURE_TEXT);
  expect(JSON.parse(await exportText(database))).toEqual({
    ...fixture,
    exportedAt: new Date(NOW_MS).toISOString(),
    sessions: fixture.sessions.map((session) => ({ ...session, source: 'imported' })),
  });
});

it('restores every session and trial of every mode', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const { sessions, text } = await exportSimulatedHistory(seed, MODES.length);
      const database = await openEmptyDatabase();
      await importContent(database, text);
      for (const { session, trials } of sessions) {
        const record = await database.runQuery((sql) => selectSessionRecord(sql, session.id));
        expect(record).toEqual({ session: { ...session, source: 'imported' }, trials });
      }
    }),
    { numRuns: 2 },
  );
});

it('restores a profile with any name that the form accepts', async () => {
  const nameArbitrary = fc
    .string({ unit: 'binary', maxLength: 30 })
    .filter((name) => v.is(profileNameSchema, name))
    .map((name) => v.parse(profileNameSchema, name));
  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (name) => {
      const profiles = [buildProfile({ name })];
      const text = await exportText(await storeData(openNodeSqlConnection(), { profiles }));
      const database = await openEmptyDatabase();
      await importContent(database, text);
      expect(await database.runQuery(selectProfiles)).toEqual(profiles);
    }),
  );
});

it('changes nothing on a second import', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(8), async (seed, sessionCount) => {
      const { text } = await exportSimulatedHistory(seed, sessionCount);
      const database = await openEmptyDatabase();
      await importContent(database, text);
      const firstDump = await database.runQuery(dumpDatabase);
      await importContent(database, text);
      expect(await database.runQuery(dumpDatabase)).toBe(firstDump);
    }),
    { numRuns: 10 },
  );
});

describe('a damaged file', () => {
  const fixtureBytes = Buffer.from(JSON.stringify(JSON.parse(FIXTURE_TEXT)));
  const byteIndexArbitrary = fc.nat(fixtureBytes.length - 1);

  it('is rejected when truncated at any byte', async () => {
    const database = await openEmptyDatabase();
    await fc.assert(
      fc.asyncProperty(byteIndexArbitrary, async (byteCount) => {
        const content = fixtureBytes.subarray(0, byteCount);
        await expect(importContent(database, content)).rejects.toBeInstanceOf(BackupError);
      }),
    );
  });

  it('is rejected or valid when any byte changes', async () => {
    await fc.assert(
      fc.asyncProperty(byteIndexArbitrary, fc.nat(255), (byteIndex, byte) =>
        expectRejectedOrValid(Uint8Array.from(fixtureBytes).with(byteIndex, byte)),
      ),
    );
  });

  it('is rejected or valid when any field takes any value', async () => {
    const fieldPaths = getFieldPaths(JSON.parse(FIXTURE_TEXT));
    const pathArbitrary = fc.oneof(
      fc.constantFrom(...fieldPaths.filter((keys) => keys.length <= 5)),
      fc.constantFrom(...fieldPaths),
    );
    const valueArbitrary = fc.oneof(fc.nat(12), fc.constant(undefined), fc.jsonValue());
    await fc.assert(
      fc.asyncProperty(pathArbitrary, valueArbitrary, (keys, value) =>
        expectRejectedOrValid(setFixtureField(keys.join('.'), value)),
      ),
      { numRuns: 150 },
    );
  });
});
