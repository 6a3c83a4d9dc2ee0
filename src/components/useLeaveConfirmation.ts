import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { Confirmation } from '@/services/dialogs/dialogs';
import { useServices } from '@/state/contexts';

/** While `isRequired`, every way of leaving the screen asks first, the system's back included. */
export function useLeaveConfirmation(isRequired: boolean, confirmation: Confirmation): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(isRequired, async ({ data }) => {
    if (await dialogs.requestConfirmation(confirmation)) navigation.dispatch(data.action);
  });
}
