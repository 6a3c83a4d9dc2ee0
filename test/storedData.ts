import { FAKE_GRANT } from '@dev/billing.fake';

import { openDatabase } from '@/data/database';
import { upsertEntitlement } from '@/data/entitlementRepository';
import { upsertPreferences } from '@/data/preferencesRepository';
import { upsertProfile } from '@/data/profileRepository';
import { insertSessions } from '@/data/sessionWriter';
import type { Preferences } from '@/domain/preferences';
import type { Profile } from '@/domain/profile';
import type { SessionRecord } from '@/domain/session';
import type { SqlConnection } from '@/services/sql/sqlConnection';

import { buildProfile, NOW_MS } from './builders';

export interface StoredData {
  /** One default profile unless given. `[]` is a fresh install. */
  profiles?: Profile[];
  sessions?: SessionRecord[];
  preferences?: Partial<Preferences>;
  isPremium?: boolean;
}

/** Migrates `connection`, stores the data and returns the open database. */
export async function storeData(
  connection: SqlConnection,
  { profiles = [buildProfile()], sessions = [], preferences = {}, isPremium }: StoredData = {},
) {
  const database = await openDatabase(connection);
  await database.runTransaction(async (sql) => {
    for (const profile of profiles) await upsertProfile(sql, profile);
    await insertSessions(sql, sessions);
    await upsertPreferences(sql, preferences);
    if (isPremium) {
      const verifiedAt = new Date(NOW_MS).toISOString();
      await upsertEntitlement(sql, { premium: true, ...FAKE_GRANT, verifiedAt });
    }
  });
  return database;
}
