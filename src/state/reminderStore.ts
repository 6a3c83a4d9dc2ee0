import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  selectNotificationIds,
  selectReminder,
  updateNotificationIds,
  upsertReminder,
} from '@/data/reminderRepository';
import { DEFAULT_REMINDER, type Reminder } from '@/domain/reminder';

import type { CoreStores } from './coreStores';

/** The result of the latest attempt to make the system's notifications match the reminder. */
export type ScheduleStatus = 'unscheduled' | 'scheduled' | 'denied' | 'failed';

interface ReminderState {
  reminder: Reminder;
  scheduleStatus: ScheduleStatus;
  /**
   * Applies `update` at once, then saves and schedules it. Enabling requests the permission. A
   * failed save undoes the update and rejects. A failed scheduling shows in `scheduleStatus`.
   */
  updateReminder(update: (reminder: Reminder) => Reminder): Promise<void>;
  /** Schedules the saved reminder again. Never rejects: see `scheduleStatus`. */
  syncSchedule(options?: { shouldPrompt: boolean }): Promise<void>;
  /** Returns to the default after the stored reminder was deleted, and cancels its notifications. */
  resetReminder(): Promise<void>;
  /** Syncs now and on each return to the foreground. Returns the function that ends it. */
  startSync(): () => void;
}

export type ReminderStore = StoreApi<ReminderState>;

export async function loadReminderStore(core: CoreStores): Promise<ReminderStore> {
  const { database } = core;
  const { scheduler, lifecycle } = core.services;
  // Overlapping scheduler calls could finish out of order and leave an earlier schedule in place.
  const runExclusively = pLimit(1);
  let savedReminder = await database.runQuery(selectReminder);
  let notificationIds = await database.runQuery(selectNotificationIds);

  async function replaceNotifications(weekdays: readonly number[]): Promise<void> {
    const previousIds = notificationIds;
    notificationIds = await scheduler.schedule(savedReminder.time, weekdays);
    // A foreground event can precede trials, so an unchanged schedule must not cause a write.
    if (notificationIds.join() === previousIds.join()) return;
    // The schedule is correct without the stored ids, and the next launch stores them.
    await database
      .runTransaction((sql) => updateNotificationIds(sql, notificationIds))
      .catch(() => undefined);
  }

  async function scheduleSavedReminder(shouldPrompt: boolean): Promise<ScheduleStatus> {
    if (!savedReminder.enabled) {
      // Unlike `cancel`, an empty schedule also removes notifications whose ids were never stored.
      await replaceNotifications([]);
      return 'unscheduled';
    }
    const permission = await (shouldPrompt
      ? scheduler.requestPermission()
      : scheduler.getPermission());
    await replaceNotifications(permission === 'granted' ? savedReminder.weekdays : []);
    return permission === 'granted' ? 'scheduled' : 'denied';
  }

  return createStore<ReminderState>((set, get) => {
    async function applySchedule(shouldPrompt: boolean): Promise<void> {
      const scheduleStatus = await scheduleSavedReminder(shouldPrompt).catch(
        () => 'failed' as const,
      );
      set({ scheduleStatus });
    }

    async function replaceSavedReminder(reminder: Reminder): Promise<void> {
      const isEnabling = reminder.enabled && !savedReminder.enabled;
      savedReminder = reminder;
      await applySchedule(isEnabling);
      if (get().scheduleStatus !== 'failed') return;
      // The remaining notifications belong to the previous reminder. The status reports a failure.
      await scheduler.cancel(notificationIds).catch(() => undefined);
    }

    /** Saves the latest state, so rapid updates collapse into one save. */
    async function saveReminder(): Promise<void> {
      const { reminder } = get();
      if (reminder === savedReminder) return;
      try {
        await database.runTransaction((sql) => upsertReminder(sql, reminder));
      } catch (error) {
        set({ reminder: savedReminder });
        throw error;
      }
      await replaceSavedReminder(reminder);
    }

    return {
      reminder: savedReminder,
      scheduleStatus: 'unscheduled',

      updateReminder(update) {
        set({ reminder: update(get().reminder) });
        return runExclusively(saveReminder);
      },

      syncSchedule: (options) => runExclusively(applySchedule, options?.shouldPrompt ?? false),

      resetReminder() {
        set({ reminder: DEFAULT_REMINDER });
        return runExclusively(replaceSavedReminder, DEFAULT_REMINDER);
      },

      startSync() {
        void get().syncSchedule();
        return lifecycle.addListener((isActive) => {
          if (isActive && get().scheduleStatus !== 'unscheduled') void get().syncSchedule();
        });
      },
    };
  });
}
