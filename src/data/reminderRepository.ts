import { DEFAULT_REMINDER, type Reminder } from '@/domain/reminder';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

export async function selectReminder(sql: SqlExecutor): Promise<Reminder> {
  const [row] = await sql.select<{ enabled: number; time: string; weekdays: string }>(
    'SELECT enabled, time, weekdays FROM reminder',
  );
  if (!row) return DEFAULT_REMINDER;
  return { enabled: row.enabled === 1, time: row.time, weekdays: JSON.parse(row.weekdays) };
}

/** Keeps the stored notification ids. */
export async function upsertReminder(sql: SqlExecutor, reminder: Reminder): Promise<void> {
  await sql.run(
    `INSERT INTO reminder (id, enabled, time, weekdays, notification_ids)
     VALUES (1, ?, ?, ?, '[]')
     ON CONFLICT (id) DO UPDATE SET
       enabled = excluded.enabled, time = excluded.time, weekdays = excluded.weekdays`,
    [Number(reminder.enabled), reminder.time, JSON.stringify(reminder.weekdays)],
  );
}

export async function selectNotificationIds(sql: SqlExecutor): Promise<string[]> {
  const [row] = await sql.select<{ notificationIds: string }>(
    'SELECT notification_ids AS notificationIds FROM reminder',
  );
  return row ? JSON.parse(row.notificationIds) : [];
}

/** Does nothing when no reminder is stored. */
export async function updateNotificationIds(
  sql: SqlExecutor,
  notificationIds: readonly string[],
): Promise<void> {
  await sql.run('UPDATE reminder SET notification_ids = ?', [JSON.stringify(notificationIds)]);
}
