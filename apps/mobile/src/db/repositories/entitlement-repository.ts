import type { CachedEntitlement } from '@dockleaf/core/entitlement/entitlement';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { upsertRows } from './batch-insert';

interface EntitlementRow {
  active: number;
  product_id: string | null;
  expires_at: number | null;
  checked_at: number;
}

export async function selectEntitlement(
  connection: SqlConnection,
): Promise<CachedEntitlement | null> {
  const [row] = await connection.queryRows<EntitlementRow>('SELECT * FROM entitlement');
  if (!row) return null;
  return {
    active: row.active === 1,
    productId: row.product_id,
    expiresAt: row.expires_at,
    checkedAt: row.checked_at,
  };
}

export function writeEntitlement(
  connection: SqlConnection,
  entitlement: CachedEntitlement,
): Promise<void> {
  return upsertRows(connection, 'entitlement', [
    {
      id: 1,
      active: Number(entitlement.active),
      product_id: entitlement.productId,
      expires_at: entitlement.expiresAt,
      checked_at: entitlement.checkedAt,
    },
  ]);
}
