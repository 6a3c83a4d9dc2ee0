import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { formatReminder, reminderStrings } from '@/i18n/reminderStrings';
import { useAppStores } from '@/state/contexts';
import type { ScheduleStatus } from '@/state/reminderStore';
import { useLocaleSettings } from '@/state/useLocaleSettings';

const WARNINGS: Partial<Record<ScheduleStatus, string>> = {
  denied: reminderStrings.deniedTitle,
  failed: reminderStrings.failedTitle,
};

export function ReminderRow(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const locale = useLocaleSettings();
  const { reminder, scheduleStatus } = useStore(useAppStores().reminderStore);
  const warning = WARNINGS[scheduleStatus];
  const summary = reminder.enabled ? formatReminder(reminder, locale) : reminderStrings.off;
  return (
    <ListRow
      title={reminderStrings.title}
      subtitle={warning ?? summary}
      subtitleColor={warning ? 'warning' : 'textSecondary'}
      onPress={() => openScreen('/settings/reminders')}
    />
  );
}
