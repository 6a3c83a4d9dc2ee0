import { openDatabase } from '@/data/database';
import { upsertEntitlement } from '@/data/entitlementRepository';
import { selectProfiles, upsertProfile } from '@/data/profileRepository';
import { getMode } from '@/domain/modes';
import type { Profile } from '@/domain/profile';
import { openDeviceSqlConnection } from '@/services/sql/deviceSqlConnection';
import type { SqlConnection, SqlExecutor } from '@/services/sql/sqlConnection';

import { FAKE_GRANT } from '../billing.fake';
import { insertSampleData } from '../sampleData';
import type { PreviewOptions } from './previewOptions';

function applyProfileOptions(profile: Profile, options: PreviewOptions): Profile {
  const mode = options.mode === undefined ? undefined : getMode(options.mode);
  return {
    ...profile,
    modeId: mode?.id ?? profile.modeId,
    currentN: options.n ?? mode?.initialN ?? profile.currentN,
    settings: {
      ...profile.settings,
      gridSize: options.grid ?? profile.settings.gridSize,
      intervalMs: mode?.defaultIntervalMs ?? profile.settings.intervalMs,
    },
  };
}

async function applyOptions(sql: SqlExecutor, options: PreviewOptions): Promise<void> {
  if (options.premium === '1') {
    const verifiedAt = new Date().toISOString();
    await upsertEntitlement(sql, { premium: true, ...FAKE_GRANT, verifiedAt });
  }
  const needsProfile = options.sessions !== undefined || options.mode !== undefined;
  if (!needsProfile) return;
  const [existingProfile] = await selectProfiles(sql);
  const profile =
    existingProfile ??
    (await insertSampleData(sql, {
      sessionCount: options.sessions ?? 0,
      modes: options.history ?? (options.premium === '1' ? 'mixed' : 'classic'),
      seed: options.seed ?? 1,
      endTimeMs: Date.now(),
    }));
  await upsertProfile(sql, applyProfileOptions(profile, options));
}

/** Makes the statements that contain `failSql` reject, and those that contain `stallSql` hang. */
function injectFaults(
  connection: SqlConnection,
  { failSql, stallSql }: PreviewOptions,
): SqlConnection {
  async function applyFaults(statement: string): Promise<string> {
    if (stallSql && statement.includes(stallSql)) await new Promise(() => undefined);
    if (failSql && statement.includes(failSql))
      throw new Error(`statement contains failSql "${failSql}"`);
    return statement;
  }
  return {
    execute: async (script) => connection.execute(await applyFaults(script)),
    run: async (statement, parameters) => connection.run(await applyFaults(statement), parameters),
    select: async (statement, parameters) =>
      connection.select(await applyFaults(statement), parameters),
    close: connection.close,
  };
}

/** Puts the database into the state that the URL asks for. Sample data fills only an empty one. */
export async function openPreviewConnection(options: PreviewOptions): Promise<SqlConnection> {
  const connection = await openDeviceSqlConnection();
  const database = await openDatabase(connection);
  await database.runTransaction((sql) => applyOptions(sql, options));
  return injectFaults(connection, options);
}
