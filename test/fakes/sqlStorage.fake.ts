import { openNodeSqlConnection } from '@dev/nodeSqlConnection';

import type { SqlConnection } from '@/services/sql/sqlConnection';

/** Real in-memory SQLite that outlives `close`, as a file does, with a log and fault injection. */
export function createSqlStorage() {
  const rawConnection = openNodeSqlConnection();
  const statements: string[] = [];
  let shouldFail = (_statement: string) => false;

  async function intercept<Result>(statement: string, operation: () => Promise<Result>) {
    statements.push(statement);
    if (statement !== 'ROLLBACK' && shouldFail(statement)) {
      throw new Error(`Injected failure of statement: ${statement}`);
    }
    return operation();
  }

  const connection: SqlConnection = {
    execute: (script) => intercept(script, () => rawConnection.execute(script)),
    run: (statement, parameters) =>
      intercept(statement, () => rawConnection.run(statement, parameters)),
    select: (statement, parameters) =>
      intercept(statement, () => rawConnection.select(statement, parameters)),
    close: async () => undefined,
  };

  return {
    /** What the app uses. */
    connection,
    /** For a test's own set-up and assertions: not logged, and never fails by injection. */
    rawConnection,
    statements,
    /** Fails each later statement for which `predicate` is true. */
    setFailure(predicate: (statement: string) => boolean) {
      shouldFail = predicate;
    },
    clearFailure() {
      shouldFail = () => false;
    },
    async countRows(table: string) {
      const [row] = await rawConnection.select<{ rowCount: number }>(
        `SELECT count(*) AS rowCount FROM ${table}`,
      );
      return row.rowCount;
    },
  };
}
