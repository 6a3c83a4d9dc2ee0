import type { SqlExecutor } from '@/services/sql/sqlConnection';

import type { createSqlStorage } from './fakes/sqlStorage.fake';

/** The version, the schema and every row, as comparable text. */
export async function dumpDatabase(sql: SqlExecutor) {
  const schema = await sql.select<{ type: string; name: string }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );
  const rowsByTable: Record<string, unknown> = {};
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    rowsByTable[name] = await sql.select(`SELECT * FROM ${name}`);
  }
  return JSON.stringify([await sql.select('PRAGMA user_version'), schema, rowsByTable]);
}

interface WriteScenario {
  storage: ReturnType<typeof createSqlStorage>;
  /** Performs the write and resolves to whether a failure was reported. */
  runWrite: () => Promise<boolean>;
}

async function runScenario({ storage, runWrite }: WriteScenario, failureIndex: number) {
  const dumpBefore = await dumpDatabase(storage.rawConnection);
  const statements: string[] = [];
  storage.setFailure((statement) => statements.push(statement) - 1 === failureIndex);
  const isFailureReported = await runWrite();
  storage.clearFailure();
  const dumpAfter = await dumpDatabase(storage.rawConnection);
  return { dumpBefore, dumpAfter, statements, isFailureReported };
}

/**
 * Fails each SQL statement of a write in turn. Asserts that the database ends entirely before the
 * write with the failure reported, or entirely after it. `createScenario` must store the same data
 * on every call, so build that data outside it.
 */
export async function expectAtomicWrite(createScenario: () => Promise<WriteScenario>) {
  const reference = await runScenario(await createScenario(), -1);
  expect(reference.isFailureReported).toBe(false);
  expect(reference.dumpAfter).not.toBe(reference.dumpBefore);

  for (const [failureIndex, statement] of reference.statements.entries()) {
    const run = await runScenario(await createScenario(), failureIndex);
    const isRolledBack = run.dumpAfter === run.dumpBefore && run.isFailureReported;
    const isCommitted = run.dumpAfter === reference.dumpAfter;
    expect({ statement, isAtomic: isRolledBack || isCommitted }).toEqual({
      statement,
      isAtomic: true,
    });
  }
}
