import type { Entitlement } from '@/domain/entitlement';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

export async function selectEntitlement(sql: SqlExecutor): Promise<Entitlement | null> {
  const [row] = await sql.select<Omit<Entitlement, 'premium'> & { premium: number }>(
    `SELECT premium, product_id AS productId, transaction_id AS transactionId,
            verified_at AS verifiedAt
     FROM entitlement`,
  );
  return row ? { ...row, premium: row.premium === 1 } : null;
}

export async function upsertEntitlement(sql: SqlExecutor, entitlement: Entitlement): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO entitlement (id, premium, product_id, transaction_id, verified_at)
     VALUES (1, ?, ?, ?, ?)`,
    [
      Number(entitlement.premium),
      entitlement.productId,
      entitlement.transactionId,
      entitlement.verifiedAt,
    ],
  );
}
