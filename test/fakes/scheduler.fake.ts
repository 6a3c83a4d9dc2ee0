import type { NotificationPermission, Scheduler } from '@/services/scheduler/scheduler';

export interface FakeSchedulerOptions {
  /** The current permission. Default: `denied`, as on a fresh install. */
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. Default: `granted`. */
  promptResult: NotificationPermission;
  /** Default: false. */
  hasExactAlarmSetting: boolean;
}

export interface PendingNotification {
  id: string;
  time: string;
  weekday: number;
}

export interface SchedulerCall {
  method: keyof Scheduler;
  args: unknown[];
}

export interface FakeScheduler extends Scheduler {
  /** Every async call, oldest first. */
  readonly calls: readonly SchedulerCall[];
  getPendingNotifications(): PendingNotification[];
  /** `{ permission }` simulates a change in system settings. */
  setOptions(options: Partial<FakeSchedulerOptions>): void;
}

export function createFakeScheduler(
  initialOptions: Partial<FakeSchedulerOptions> = {},
): FakeScheduler {
  const options: FakeSchedulerOptions = {
    permission: initialOptions.permission ?? 'denied',
    promptResult: initialOptions.promptResult ?? 'granted',
    hasExactAlarmSetting: initialOptions.hasExactAlarmSetting ?? false,
  };
  const calls: SchedulerCall[] = [];
  let pendingNotifications: PendingNotification[] = [];

  function recordCall(method: keyof Scheduler, ...args: unknown[]): void {
    calls.push({ method, args });
  }

  return {
    calls,
    async getPermission() {
      recordCall('getPermission');
      return options.permission;
    },
    async requestPermission() {
      recordCall('requestPermission');
      if (options.permission === 'denied') options.permission = options.promptResult;
      return options.permission;
    },
    async schedule(time, weekdays) {
      recordCall('schedule', time, weekdays);
      pendingNotifications = weekdays.map((weekday) => ({
        id: `reminder-${weekday}`,
        time,
        weekday,
      }));
      return pendingNotifications.map(({ id }) => id);
    },
    async cancel(notificationIds) {
      recordCall('cancel', notificationIds);
      pendingNotifications = pendingNotifications.filter(({ id }) => !notificationIds.includes(id));
    },
    async openNotificationSettings() {
      recordCall('openNotificationSettings');
    },
    hasExactAlarmSetting: () => options.hasExactAlarmSetting,
    async openExactAlarmSettings() {
      recordCall('openExactAlarmSettings');
    },
    getPendingNotifications: () => [...pendingNotifications],
    setOptions(changedOptions) {
      Object.assign(options, changedOptions);
    },
  };
}
