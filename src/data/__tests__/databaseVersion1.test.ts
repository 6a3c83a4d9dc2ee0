import { readFileSync } from 'node:fs';

import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { exportText, FIXTURE_TEXT, openEmptyDatabase } from '@test/backupFiles';

import { openDatabase } from '../database';
import { selectEntitlement } from '../entitlementRepository';
import { selectPreferences } from '../preferencesRepository';
import { selectNotificationIds, selectReminder } from '../reminderRepository';
import { selectSessionCounts } from '../sessionCounts';

const { profiles, sessions } = JSON.parse(FIXTURE_TEXT);

const selectSchema = (sql) => sql.select('SELECT name, sql FROM sqlite_schema ORDER BY name');

let database;

// Every later version of the app must pass these tests with this fixture unchanged.
beforeAll(async () => {
  const connection = openNodeSqlConnection();
  await connection.execute(readFileSync(require.resolve('@test/fixtures/database-v1.sql'), 'utf8'));
  database = await openDatabase(connection);
});

it('migrates to the schema of a fresh install', async () => {
  const freshDatabase = await openEmptyDatabase();
  expect(await database.runQuery(selectSchema)).toEqual(await freshDatabase.runQuery(selectSchema));
});

it('keeps every profile, session and trial', async () => {
  expect(JSON.parse(await exportText(database))).toMatchObject({ profiles, sessions });
});

it('keeps the daily totals', async () => {
  const sessionCounts = await database.runQuery(selectSessionCounts);
  expect(profiles.map(({ id }) => sessionCounts.get(id))).toEqual([3, 7]);
});

it('keeps the preferences', async () => {
  expect(await database.runQuery(selectPreferences)).toMatchObject({
    activeProfileId: profiles[1].id,
    theme: 'dark',
    hapticsEnabled: false,
    feedbackEnabled: false,
    volume: 0.5,
    dailyGoal: 4,
    explainedModeIds: ['preset.arithmetic'],
  });
});

it('keeps the reminder', async () => {
  const expectedReminder = { enabled: true, time: '08:30', weekdays: [1, 3] };
  expect(await database.runQuery(selectReminder)).toMatchObject(expectedReminder);
});

it('keeps the notification ids', async () => {
  expect(await database.runQuery(selectNotificationIds)).toEqual(['reminder-1', 'reminder-3']);
});

it('keeps the entitlement', async () => {
  const entitlement = await database.runQuery(selectEntitlement);
  expect(entitlement).toMatchObject({ premium: true, transactionId: '1001' });
});
