import { Alert } from 'react-native';

import type { Confirmation, Dialogs } from './dialogs';

function showAlert(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      confirmation.title,
      confirmation.message,
      [
        { text: confirmation.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmation.confirmLabel,
          style: confirmation.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDeviceDialogs(): Dialogs {
  let isAlertOpen = false;
  return {
    async requestConfirmation(confirmation) {
      // A double tap would otherwise stack two alerts.
      if (isAlertOpen) return false;
      isAlertOpen = true;
      const isConfirmed = await showAlert(confirmation);
      isAlertOpen = false;
      return isConfirmed;
    },
  };
}
