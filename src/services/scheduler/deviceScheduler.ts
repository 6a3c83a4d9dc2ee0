import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ALL_WEEKDAYS, parseTime } from '@/domain/reminder';
import { notificationStrings } from '@/i18n/notificationStrings';

import type { NotificationPermission, Scheduler } from './scheduler';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function createDeviceScheduler(): Scheduler {
  // Without a handler, a reminder that is due while the app is open is dropped. It goes to the
  // notification list only, because a banner or a sound would disturb a running session.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    schedule: scheduleReminders,
    cancel: cancelNotifications,
    openNotificationSettings: () => Linking.openSettings(),
    hasExactAlarmSetting: () =>
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    // If the intent does not resolve, the app's own settings page links to the same switch.
    openExactAlarmSettings: () =>
      Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),
  };
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 and later show no prompt until a channel exists.
  await ensureChannel();
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  return resolvePermission(response);
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  // `response.granted` stays true on Android 13 and later while notifications are disabled.
  if (response.status !== Notifications.PermissionStatus.GRANTED) return 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: notificationStrings.channelName,
    description: notificationStrings.channelDescription,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminders(time: string, weekdays: readonly number[]): Promise<string[]> {
  const { hour, minute } = parseTime(time);
  await ensureChannel();
  const unusedWeekdays = ALL_WEEKDAYS.filter((weekday) => !weekdays.includes(weekday));
  await cancelNotifications(unusedWeekdays.map(getNotificationId));
  return Promise.all(
    weekdays.map((weekday) =>
      Notifications.scheduleNotificationAsync({
        identifier: getNotificationId(weekday),
        content: {
          title: notificationStrings.reminderTitle,
          body: notificationStrings.reminderBody,
          sound: true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // expo-notifications numbers weekdays from 1 (Sunday) to 7.
          weekday: weekday + 1,
          hour,
          minute,
        },
      }),
    ),
  );
}

async function cancelNotifications(notificationIds: readonly string[]): Promise<void> {
  await Promise.all(
    notificationIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
  );
}

/** Scheduling with an existing id replaces that notification, so a weekday never has two. */
function getNotificationId(weekday: number): string {
  return `reminder-${weekday}`;
}
