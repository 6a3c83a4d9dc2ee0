import type { ActionOutcome, PurchaseProgress } from '@/state/premiumStore';

export type UnlockNotice = ActionOutcome | 'pending' | 'saveFailed';

/** The one message that Unlock shows, or null for none. */
export function getUnlockNotice(
  { product, runningAction, outcome, isPending, unsavedGrant }: PurchaseProgress,
  isPremium: boolean,
): UnlockNotice | null {
  if (unsavedGrant && !isPremium) return 'saveFailed';
  if (runningAction) return null;
  const isSuccess = outcome === 'purchased' || outcome === 'restored' || outcome === 'alreadyOwned';
  // Premium can also come and go outside an action: by an approved payment, or by a refund.
  if (isPremium) return isSuccess ? outcome : 'purchased';
  if (outcome && !isSuccess) return outcome;
  if (product.status === 'error') return 'error';
  return isPending ? 'pending' : null;
}
