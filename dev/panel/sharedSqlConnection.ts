import type { SqlConnection } from '@/services/sql/sqlConnection';

type OpenConnection = () => Promise<SqlConnection>;

/**
 * Gives the panel and every mount of the app one connection, since the app never closes a working
 * one. After `close` or a failure to open, the next call opens a new connection.
 */
export function shareSqlConnection(openConnection: OpenConnection): OpenConnection {
  let sharedConnection: Promise<SqlConnection> | null = null;

  async function openSharedConnection(): Promise<SqlConnection> {
    const connection = await openConnection().catch((error: unknown) => {
      sharedConnection = null;
      throw error;
    });
    return {
      ...connection,
      close() {
        sharedConnection = null;
        return connection.close();
      },
    };
  }

  return () => (sharedConnection ??= openSharedConnection());
}
