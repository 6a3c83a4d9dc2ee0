import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** Entry i upgrades version i to version i + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than supported version ${MIGRATIONS.length}`);
  }
}

/** Must run in a transaction, so that a failure leaves the previous version whole. */
export async function migrateDatabase(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.select<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(version)) await sql.execute(migration);
  await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
