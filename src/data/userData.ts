import type { SqlExecutor } from '@/services/sql/sqlConnection';

/** Deletes everything except the entitlement. Sessions and trials go with their profiles. */
export async function deleteUserData(sql: SqlExecutor): Promise<void> {
  await sql.run('DELETE FROM profiles');
  await sql.run('DELETE FROM preferences');
  await sql.run('DELETE FROM reminder');
}

/**
 * Removes deleted rows from the database file and its write-ahead log. SQLite allows neither
 * statement inside a transaction.
 */
export async function compactDatabase(sql: SqlExecutor): Promise<void> {
  await sql.execute('VACUUM');
  await sql.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
