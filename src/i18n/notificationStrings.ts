export const notificationStrings = {
  channelName: 'Training reminders',
  channelDescription: 'A reminder at the time and on the days that you choose.',
  reminderTitle: 'Time to train',
  reminderBody: 'A session takes about a minute.',
} as const;
