import { getElement } from '@/domain/arrays';
import type { SqlExecutor, SqlParameter } from '@/services/sql/sqlConnection';

/**
 * Runs a `statement` that selects one JSON array per row, in a column named `tuple`. The result
 * crosses from native code as one string, which for thousands of rows is faster than an object each.
 */
export async function selectTuples<Tuple extends unknown[]>(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlParameter[],
): Promise<Tuple[]> {
  const rows = await sql.select<{ tuples: string | null }>(
    `SELECT group_concat(tuple) AS tuples FROM (${statement})`,
    parameters,
  );
  return JSON.parse(`[${getElement(rows, 0).tuples ?? ''}]`);
}
