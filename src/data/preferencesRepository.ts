import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

/** A preference that has no row takes its default. */
export async function selectPreferences(sql: SqlExecutor): Promise<Preferences> {
  const rows = await sql.select<{ name: string; value: string }>(
    'SELECT name, value FROM preferences',
  );
  const storedEntries = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(storedEntries) };
}

export async function upsertPreferences(
  sql: SqlExecutor,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await sql.run('INSERT OR REPLACE INTO preferences (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
