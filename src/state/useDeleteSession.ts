import { deleteSession } from '@/data/sessionRepository';
import type { Session } from '@/domain/session';
import { commonStrings } from '@/i18n/commonStrings';
import { joinDetails } from '@/i18n/format';
import { historyStrings } from '@/i18n/historyStrings';
import { formatSessionStart, formatSessionTitle } from '@/i18n/sessionDescription';

import { useAppStores, useServices, useToday } from './contexts';
import { useLocaleSettings } from './useLocaleSettings';
import { useWriteAction } from './useWriteAction';

/** Returns a function that asks for confirmation, deletes `session` and calls `onDeleted`. */
export function useDeleteSession(): (session: Session, onDeleted?: () => void) => void {
  const { dialogs } = useServices();
  const { dataStore, sessionStore, toastStore } = useAppStores();
  const today = useToday();
  const localeSettings = useLocaleSettings();
  const { runWrite } = useWriteAction();

  return (session, onDeleted) =>
    runWrite(async () => {
      const isConfirmed = await dialogs.requestConfirmation({
        title: historyStrings.deleteTitle,
        message: historyStrings.deleteMessage(
          joinDetails(
            formatSessionTitle(session),
            formatSessionStart(session, today, localeSettings),
          ),
        ),
        confirmLabel: commonStrings.delete,
        cancelLabel: commonStrings.cancel,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dataStore.getState().commitChange((sql) => deleteSession(sql, session.id));
      sessionStore.getState().markSessionDeleted(session.id);
      toastStore.getState().showToast({ message: historyStrings.deleted, tone: 'success' });
      onDeleted?.();
    });
}
