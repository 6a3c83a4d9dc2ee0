import { restrictProfile } from '@/domain/access';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { selectProfiles, upsertProfile } from './profileRepository';

/** Clears premium and moves every profile to the free choices. Profiles and sessions stay. */
export async function revokeEntitlement(sql: SqlExecutor, verifiedAt: string): Promise<void> {
  await sql.run('UPDATE entitlement SET premium = 0, verified_at = ?', [verifiedAt]);
  for (const profile of await selectProfiles(sql)) {
    await upsertProfile(sql, restrictProfile(profile, false));
  }
}
