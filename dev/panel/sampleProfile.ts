import { selectEntitlement } from '@/data/entitlementRepository';
import { upsertPreferences } from '@/data/preferencesRepository';
import { deleteProfile, selectProfiles } from '@/data/profileRepository';
import { MAX_PROFILE_COUNT } from '@/domain/access';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { insertSampleData } from '../sampleData';
import { createSimulatedTrainee, type SimulationOptions } from '../simulatedTrainee';

export const SAMPLE_SESSION_COUNT = 300;
export const SAMPLE_PROFILE_NAME = 'Sample data';

/** Decides the profile's id, by which a second load finds the first. */
const SAMPLE_SEED = 731_905;

/** Adds or replaces the sample profile, and activates it. Other profiles stay. */
export async function replaceSampleProfile(sql: SqlExecutor, endTimeMs: number): Promise<void> {
  const entitlement = await selectEntitlement(sql);
  const options: SimulationOptions = {
    sessionCount: SAMPLE_SESSION_COUNT,
    modes: entitlement?.premium ? 'mixed' : 'classic',
    seed: SAMPLE_SEED,
    endTimeMs,
  };
  await deleteProfile(sql, createSimulatedTrainee(options).getProfile().id);
  if ((await selectProfiles(sql)).length >= MAX_PROFILE_COUNT) {
    throw new RangeError(`${MAX_PROFILE_COUNT} profiles exist already. Delete one first.`);
  }
  const profile = await insertSampleData(sql, options, SAMPLE_PROFILE_NAME);
  await upsertPreferences(sql, { activeProfileId: profile.id });
}
