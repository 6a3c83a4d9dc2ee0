import type { SqlConnection } from '@/services/sql/sqlConnection';
import BetterSqlite3 from 'better-sqlite3';

/** Jest does not recognise better-sqlite3's own error class as an Error. */
async function runWithPlainErrors<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error(String(cause), { cause });
  }
}

/** Real SQLite for tests, benchmarks and command-line tools. */
export function openNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new BetterSqlite3(filePath);
  // The default of expo-sqlite. With better-sqlite3's, tests would hide a missing pragma.
  database.pragma('foreign_keys = OFF');
  return {
    execute: (script) => runWithPlainErrors(() => void database.exec(script)),
    run: (statement, parameters = []) =>
      runWithPlainErrors(() => void database.prepare(statement).run(...parameters)),
    select: <Row>(statement: string, parameters: readonly unknown[] = []) =>
      runWithPlainErrors(() => database.prepare<unknown[], Row>(statement).all(...parameters)),
    close: () => runWithPlainErrors(() => void database.close()),
  };
}
