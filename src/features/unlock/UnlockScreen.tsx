import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { unlockStrings } from '@/i18n/unlockStrings';
import { useAppStores } from '@/state/contexts';
import { useIsPremium } from '@/state/selectors';

import { FeatureList } from './FeatureList';
import { NoticeBanner } from './NoticeBanner';
import { PremiumHero } from './PremiumHero';
import { PurchaseButtons } from './PurchaseButtons';
import { getUnlockNotice } from './unlockNotice';

/** The window height, at the default text size, that a fixed notice and two buttons need. */
const MIN_HEIGHT_FOR_FOOTER = 540;

export function UnlockScreen(): ReactElement {
  const { premiumStore } = useAppStores();
  const { closeScreen } = useScreenNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isPremium = useIsPremium();
  const notice = useStore(premiumStore, (state) => getUnlockNotice(state, isPremium));

  useEffect(() => {
    if (!isPremium) void premiumStore.getState().loadProduct();
  }, [premiumStore, isPremium]);

  const controls = (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {isPremium ? (
        <Button label={unlockStrings.done} onPress={closeScreen} />
      ) : (
        <PurchaseButtons />
      )}
    </>
  );
  const hasFooter = height >= MIN_HEIGHT_FOR_FOOTER * fontScale;
  return (
    <Screen header={<ScreenHeader exit="close" />} footer={hasFooter && controls}>
      <PremiumHero isPremium={isPremium} />
      {!hasFooter && controls}
      <FeatureList isPremium={isPremium} />
    </Screen>
  );
}
