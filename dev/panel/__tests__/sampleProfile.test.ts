import { selectPreferences } from '@/data/preferencesRepository';
import { selectProfiles } from '@/data/profileRepository';
import { buildProfile, NOW_MS } from '@test/builders';
import { storeData } from '@test/storedData';

import { openNodeSqlConnection } from '../../nodeSqlConnection';
import { replaceSampleProfile } from '../sampleProfile';

async function loadSampleData(loadCount: number, profiles = [buildProfile()]) {
  const connection = openNodeSqlConnection();
  const database = await storeData(connection, { profiles });
  for (let loadIndex = 0; loadIndex < loadCount; loadIndex += 1) {
    await database.runTransaction((sql) => replaceSampleProfile(sql, NOW_MS + loadIndex));
  }
  return connection;
}

test('activates the sample profile', async () => {
  const sql = await loadSampleData(1, []);

  const [profile] = await selectProfiles(sql);

  expect((await selectPreferences(sql)).activeProfileId).toBe(profile.id);
});

test('replaces the sample profile on a second load and keeps the others', async () => {
  const profiles = await selectProfiles(await loadSampleData(2));

  expect(profiles.map(({ name }) => name)).toEqual(['Me', 'Sample data']);
});

test('rejects when 10 other profiles exist', async () => {
  const profiles = [...'abcdefghij'].map((name) => buildProfile({ id: name, name }));

  await expect(loadSampleData(1, profiles)).rejects.toThrow('10 profiles exist already');
});
