import pLimit from 'p-limit';

import { upsertEntitlement } from '@/data/entitlementRepository';
import { revokeEntitlement } from '@/data/revocation';
import type { BillingUpdate } from '@/services/billing/billing';

import type { CoreStores } from './coreStores';

/**
 * Returns a function that stores the ownership, and rejects if it cannot. It writes only a change:
 * the store repeats its answer on every return to the foreground, also during a session.
 */
export function createEntitlementWriter({
  services,
  dataStore,
}: CoreStores): (ownership: BillingUpdate) => Promise<void> {
  // Each comparison with `isPremium` must see the result of the previous write.
  const runExclusively = pLimit(1);

  async function writeEntitlement(ownership: BillingUpdate): Promise<void> {
    const { isPremium, commitChange } = dataStore.getState();
    if (isPremium === (ownership.status === 'owned')) return;
    const verifiedAt = new Date(services.clock.getWallTimeMs()).toISOString();
    await commitChange((sql) =>
      ownership.status === 'owned'
        ? upsertEntitlement(sql, { premium: true, ...ownership.grant, verifiedAt })
        : revokeEntitlement(sql, verifiedAt),
    );
  }

  return (ownership) => runExclusively(writeEntitlement, ownership);
}
