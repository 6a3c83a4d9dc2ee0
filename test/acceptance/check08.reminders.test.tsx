import { createFakeScheduler } from '@test/fakes/scheduler.fake';
import { createFakeTimePicker } from '@test/fakes/timePicker.fake';
import { pressControl, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

/** The app launches on a Monday at 12:00. */
async function enableReminderInTwoMinutes(promptResult) {
  const { scheduler } = await renderApp({
    services: {
      scheduler: createFakeScheduler({ promptResult }),
      timePicker: createFakeTimePicker('12:02'),
    },
  });
  await pressControl('Settings');
  await pressControl('Reminders, Off');
  await pressControl(/^Reminder time/);
  await pressControl('Remind me to train', 'switch');
  return scheduler;
}

test('acceptance check 8: a reminder for 2 minutes from now stays scheduled after the app closes', async () => {
  const scheduler = await enableReminderInTwoMinutes('granted');
  expect(screen.getByText('Today at 12:02')).toBeOnTheScreen();

  screen.unmount();

  expect(scheduler.getPendingNotifications()).toContainEqual(
    expect.objectContaining({ weekday: 1, time: '12:02' }),
  );
});

test('acceptance check 8: with permission denied, the banner shows instead', async () => {
  const scheduler = await enableReminderInTwoMinutes('denied');

  expect(screen.getByRole('alert', { name: 'Notifications are off' })).toBeOnTheScreen();
  expect(scheduler.getPendingNotifications()).toEqual([]);
});
