import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { unlockStrings } from '@/i18n/unlockStrings';
import { useAppStores } from '@/state/contexts';

function BuyButton(): ReactElement {
  const { product, runningAction, loadProduct, buyPremium } = useStore(useAppStores().premiumStore);
  const isBuying = runningAction === 'buy';
  const isDisabled = runningAction === 'restore';
  if (product.status === 'error') {
    return (
      <Button
        icon="refresh"
        label={unlockStrings.tryAgain}
        isDisabled={isDisabled}
        onPress={() => void loadProduct()}
      />
    );
  }
  const priceLabel =
    product.status === 'success'
      ? unlockStrings.buy(product.localizedPrice)
      : unlockStrings.loadingPrice;
  return (
    <Button
      label={isBuying ? unlockStrings.buying : priceLabel}
      isBusy={isBuying || product.status === 'loading'}
      isDisabled={isDisabled}
      onPress={() => void buyPremium()}
    />
  );
}

/** Buy stays available while a payment is pending: StoreKit does not report a declined one. */
export function PurchaseButtons(): ReactElement {
  const { runningAction, unsavedGrant, restorePremium, retrySave } = useStore(
    useAppStores().premiumStore,
  );
  if (unsavedGrant) {
    return (
      <Button
        label={unlockStrings.finishUnlocking}
        isBusy={runningAction !== null}
        onPress={() => void retrySave()}
      />
    );
  }
  const isRestoring = runningAction === 'restore';
  return (
    <>
      <BuyButton />
      <Button
        variant="plain"
        label={isRestoring ? unlockStrings.restoring : unlockStrings.restore}
        isBusy={isRestoring}
        isDisabled={runningAction === 'buy'}
        onPress={() => void restorePremium()}
      />
    </>
  );
}
