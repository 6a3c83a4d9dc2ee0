import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/theme/theme';
import { commonStrings } from '@/i18n/commonStrings';
import { settingsStrings } from '@/i18n/settingsStrings';
import { useAppStores } from '@/state/contexts';
import { deleteAllData } from '@/state/deleteAllData';

export function DeleteAllDataRow(): ReactElement {
  const { colors } = useTheme();
  const stores = useAppStores();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await stores.services.dialogs.requestConfirmation({
      title: settingsStrings.deleteAllTitle,
      message: settingsStrings.deleteAllMessage,
      confirmLabel: commonStrings.delete,
      cancelLabel: commonStrings.cancel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const outcome = await deleteAllData(stores);
    setIsDeleting(false);
    stores.toastStore.getState().showToast({
      message: settingsStrings.deletionOutcomes[outcome],
      tone: outcome === 'deleted' ? 'success' : 'danger',
    });
  }

  return (
    <ListRow
      title={settingsStrings.deleteAll}
      titleColor="danger"
      aria-busy={isDeleting}
      isDisabled={isDeleting}
      trailing={isDeleting ? <ActivityIndicator color={colors.danger} aria-hidden /> : null}
      onPress={() => void confirmAndDelete()}
    />
  );
}
