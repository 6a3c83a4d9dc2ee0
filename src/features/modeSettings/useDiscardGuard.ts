import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';
import { useServices } from '@/state/contexts';

/**
 * Asks before the Back button, Android's back action or the iOS swipe discards changes. Call
 * `disableGuard` before closing after a save, since `hasChanges` updates only on the next render.
 */
export function useDiscardGuard(hasChanges: boolean): { disableGuard: () => void } {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await dialogs.requestConfirmation(modeSettingsStrings.discardConfirmation));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
