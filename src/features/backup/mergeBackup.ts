import { selectLocalData } from '@/data/backupQueries';
import { upsertProfile } from '@/data/profileRepository';
import { selectSessionCounts } from '@/data/sessionCounts';
import { insertSessions } from '@/data/sessionWriter';
import { MAX_PROFILE_COUNT } from '@/domain/access';
import type { Backup, BackupSession } from '@/domain/backup/backupFormat';
import { planImport, type ImportPlan } from '@/domain/backup/importPlan';
import { decodeTrialLog } from '@/domain/backup/trialLog';
import type { SessionRecord } from '@/domain/session';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { processInBatches, type ProgressListener } from './processInBatches';

function createImportedRecord({ trialLog, ...session }: BackupSession): SessionRecord {
  return { session: { ...session, source: 'imported' }, trials: decodeTrialLog(session, trialLog) };
}

export async function previewImport(sql: SqlExecutor, backup: Backup): Promise<ImportPlan> {
  return planImport(backup, await selectLocalData(sql));
}

/**
 * Must run in a transaction. It plans again, since the data may have changed after the preview.
 * Trials are decoded per batch, because all of them at once would take several times the memory.
 */
export async function mergeBackup(
  sql: SqlExecutor,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const plan = await previewImport(sql, backup);
  if (plan.exceedsProfileLimit) {
    throw new RangeError(
      `${plan.localProfileCount} local and ${plan.newProfiles.length} new profiles exceed the limit of ${MAX_PROFILE_COUNT}`,
    );
  }
  for (const profile of plan.newProfiles) await upsertProfile(sql, profile);
  await processInBatches(
    plan.newSessions,
    (batch) => insertSessions(sql, batch.map(createImportedRecord)),
    onProgress,
  );
  return plan;
}

/**
 * The profile to show after a merge. On a new phone the current one is the empty profile that the
 * tutorial created, and Home would look as if the import had failed.
 */
export async function chooseActiveProfileId(
  sql: SqlExecutor,
  currentId: string,
  { newProfiles }: ImportPlan,
): Promise<string> {
  const sessionCounts = await selectSessionCounts(sql);
  const candidateIds = [currentId, ...newProfiles.map(({ id }) => id)];
  return candidateIds.find((id) => sessionCounts.has(id)) ?? currentId;
}
