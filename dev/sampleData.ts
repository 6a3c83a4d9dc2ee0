import { upsertProfile } from '@/data/profileRepository';
import { insertSessions } from '@/data/sessionWriter';
import type { Profile } from '@/domain/profile';
import type { SessionRecord } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { createSimulatedTrainee, type SimulationOptions } from './simulatedTrainee';

const BATCH_SIZE = 200;

/** Inserts a simulated trainee's profile and history, and returns the profile. */
export async function insertSampleData(
  sql: SqlExecutor,
  options: SimulationOptions,
  profileName?: string,
): Promise<Profile> {
  const trainee = createSimulatedTrainee(options);
  const name = profileName ?? trainee.getProfile().name;
  await upsertProfile(sql, { ...trainee.getProfile(), name });
  const batch: SessionRecord[] = [];
  for (const record of trainee.sessions) {
    batch.push(record);
    if (batch.length === BATCH_SIZE) await insertSessions(sql, batch.splice(0));
  }
  await insertSessions(sql, batch);
  const profile = { ...trainee.getProfile(), name };
  await upsertProfile(sql, profile);
  return profile;
}
