import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('backspan.db');
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, [...parameters]);
    },
    select: (statement, parameters = []) => database.getAllAsync(statement, [...parameters]),
    close: () => database.closeAsync(),
  };
}
