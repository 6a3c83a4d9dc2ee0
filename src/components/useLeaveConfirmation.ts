import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { Confirmation } from '@/services/dialogs/dialogs';
import { useServices } from '@/state/contexts';

interface LeaveConfirmation {
  /** Call it before closing after a save, since `isRequired` changes only with the next render. */
  allowLeave: () => void;
}

/** While `isRequired`, every way of leaving the screen asks first, the system's back included. */
export function useLeaveConfirmation(
  isRequired: boolean,
  confirmation: Confirmation,
): LeaveConfirmation {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isAllowedRef = useRef(false);

  usePreventRemove(isRequired, async ({ data }) => {
    const canLeave = isAllowedRef.current || (await dialogs.requestConfirmation(confirmation));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isAllowedRef.current = true;
    },
  };
}
