import type { Reminder } from '@/domain/reminder';
import { commonStrings } from '@/i18n/commonStrings';
import { reminderStrings } from '@/i18n/reminderStrings';
import { useAppStores } from '@/state/contexts';

interface ReminderActions {
  updateReminder: (update: (reminder: Reminder) => Reminder) => void;
  retrySchedule: () => void;
  allowNotifications: () => void;
  openExactAlarmSettings: () => void;
}

/** Each action reports its failure in a toast or through `scheduleStatus`. */
export function useReminderActions(): ReminderActions {
  const { services, reminderStore, toastStore } = useAppStores();
  const { updateReminder, syncSchedule } = reminderStore.getState();

  function reportFailure(action: Promise<void>, message: string): void {
    action.catch(() => toastStore.getState().showToast({ message, tone: 'danger' }));
  }

  async function allowNotifications(): Promise<void> {
    // iOS has no notification setting for an app that never asked, as after a restored backup.
    await syncSchedule({ shouldPrompt: true });
    if (reminderStore.getState().scheduleStatus !== 'denied') return;
    await services.scheduler.openNotificationSettings();
  }

  return {
    updateReminder: (update) => reportFailure(updateReminder(update), commonStrings.saveFailed),
    retrySchedule: () => void syncSchedule({ shouldPrompt: true }),
    allowNotifications: () =>
      reportFailure(allowNotifications(), reminderStrings.openSettingsFailed),
    openExactAlarmSettings: () =>
      reportFailure(
        services.scheduler.openExactAlarmSettings(),
        reminderStrings.openSettingsFailed,
      ),
  };
}
