import pLimit from 'p-limit';

import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { migrateDatabase } from './migrations';

export type SqlTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * Runs one task at a time. Every statement shares one connection, so a task that overlapped a
 * transaction would commit or roll back with it. A task must not start another task.
 */
export interface Database {
  runQuery<Result>(task: SqlTask<Result>): Promise<Result>;
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
}

async function runInTransaction<Result>(sql: SqlExecutor, task: SqlTask<Result>): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Configures and migrates the database. It never resets one that it cannot read. */
export async function openDatabase(connection: SqlExecutor): Promise<Database> {
  await connection.execute('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL');
  await runInTransaction(connection, migrateDatabase);

  const runExclusively = pLimit(1);
  return {
    runQuery: (task) => runExclusively(() => task(connection)),
    runTransaction: (task) => runExclusively(() => runInTransaction(connection, task)),
  };
}
