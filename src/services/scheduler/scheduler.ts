/** `denied` includes "not requested yet", which Android does not distinguish from a refusal. */
export type NotificationPermission = 'granted' | 'denied';

/** Weekly local notifications. Every async method rejects if the system call fails. */
export interface Scheduler {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it; otherwise returns the current permission. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Replaces every scheduled reminder with one per weekday and returns their notification ids.
   * Idempotent: call it at launch and on return from system settings, because Android re-arms
   * neither after a time zone change nor after exact alarms are allowed.
   *
   * @param time Local time as `HH:mm`.
   * @param weekdays 0 (Sunday) to 6, as `Date.getDay()` returns.
   */
  schedule(time: string, weekdays: readonly number[]): Promise<string[]>;
  /** Ignores ids that are not scheduled. */
  cancel(notificationIds: readonly string[]): Promise<void>;
  /** Opens the app's page in system settings, where notifications can be allowed. */
  openNotificationSettings(): Promise<void>;
  /**
   * Whether the system has an "Alarms & reminders" setting (Android 12 and later). While it is off,
   * a reminder can be up to an hour late. Its current value cannot be read.
   */
  hasExactAlarmSetting(): boolean;
  /** Call it only if `hasExactAlarmSetting()` is true. */
  openExactAlarmSettings(): Promise<void>;
}
