import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { commonStrings } from '@/i18n/commonStrings';
import { reminderStrings } from '@/i18n/reminderStrings';
import type { ScheduleStatus } from '@/state/reminderStore';

import { useReminderActions } from './useReminderActions';

interface ScheduleBannerProps {
  scheduleStatus: ScheduleStatus;
}

export function ScheduleBanner({ scheduleStatus }: ScheduleBannerProps): ReactElement | null {
  const { allowNotifications, retrySchedule } = useReminderActions();
  switch (scheduleStatus) {
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={reminderStrings.deniedTitle}
          message={reminderStrings.deniedMessage}
          action={{ label: reminderStrings.openSettings, onPress: allowNotifications }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={reminderStrings.failedTitle}
          message={reminderStrings.failedMessage}
          action={{ label: commonStrings.retry, onPress: retrySchedule }}
        />
      );
    default:
      return null;
  }
}
