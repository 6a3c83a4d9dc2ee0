import { getTimeDaysAgo } from '@test/builders';
import { createFakeScheduler } from '@test/fakes/scheduler.fake';
import { createFakeInlineTimePicker } from '@test/fakes/timePicker.fake';
import { advanceTime, pressControl, renderApp, restartApp, setAppActive } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

const URL = '/settings/reminders';

const renderReminders = (services = {}) => renderApp({ url: URL, services });
const toggleReminder = () => pressControl('Remind me to train', 'switch');

async function renderEnabledReminder(schedulerOptions = {}) {
  const services = await renderReminders({ scheduler: createFakeScheduler(schedulerOptions) });
  await toggleReminder();
  return services;
}

const getCalledMethods = ({ scheduler }) => scheduler.calls.map(({ method }) => method);

test('shows no banner before the permission is requested', async () => {
  await renderReminders();

  expect(screen.queryByRole('alert')).toBeNull();
});

test("orders the weekdays from the locale's first weekday", async () => {
  await renderReminders({ getLocaleSettings: () => ({ uses24HourClock: true, firstWeekday: 6 }) });

  const [first, second] = screen.getAllByRole('checkbox');
  expect(first).toHaveAccessibleName('Saturday');
  expect(second).toHaveAccessibleName('Sunday');
});

test('uses a 12-hour clock when the locale does', async () => {
  await renderReminders({ getLocaleSettings: () => ({ uses24HourClock: false, firstWeekday: 0 }) });

  expect(screen.getByRole('button', { name: 'Reminder time, 6:00 PM' })).toBeOnTheScreen();
});

test('keeps the last weekday and says why', async () => {
  await renderEnabledReminder();

  for (const weekday of screen.getAllByRole('checkbox')) fireEvent.press(weekday);
  await advanceTime();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Sunday');
  expect(screen.getByRole('alert')).toHaveTextContent(/Keep at least one day/);
});

test('advances the next reminder when its time passes', async () => {
  await renderApp({ url: URL, nowMs: getTimeDaysAgo(0, 17, 59) });
  await toggleReminder();

  await advanceTime(60_000);

  expect(screen.getByText('Tomorrow at 18:00')).toBeOnTheScreen();
});

test('shows the reminder in Settings after a restart', async () => {
  const services = await renderEnabledReminder();
  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');

  await restartApp(services, '/settings');

  expect(screen.getByRole('button', { name: 'Reminders, Weekdays at 18:00' })).toBeOnTheScreen();
});

describe('the time picker', () => {
  test('keeps the time when the dialog is cancelled', async () => {
    await renderReminders();

    await pressControl(/^Reminder time/);

    expect(screen.getByText('18:00')).toBeOnTheScreen();
  });

  test('shows a message when the dialog cannot open', async () => {
    const requestTime = () => Promise.reject(new Error('Scripted failure'));
    await renderReminders({ timePicker: { presentation: 'dialog', requestTime } });

    await pressControl(/^Reminder time/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open the time picker/);
  });

  test.each([
    ['Save', '7:15'],
    ['Cancel', '18:00'],
  ])('after %s in the sheet, shows %s', async (buttonName, expectedTime) => {
    await renderReminders({ timePicker: createFakeInlineTimePicker() });
    await pressControl(/^Reminder time/);

    fireEvent.changeText(screen.getByLabelText('Time'), '07:15');
    await pressControl(buttonName);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });
});

describe('with permission denied', () => {
  test('links to system settings', async () => {
    const services = await renderEnabledReminder({ promptResult: 'denied' });

    await pressControl('Open settings');

    expect(getCalledMethods(services)).toContain('openNotificationSettings');
  });

  test('stays in the app when the system can still prompt and the user allows it', async () => {
    const services = await renderEnabledReminder({ promptResult: 'denied' });
    services.scheduler.setOptions({ promptResult: 'granted' });

    await pressControl('Open settings');

    expect(getCalledMethods(services)).not.toContain('openNotificationSettings');
  });

  test('clears the banner and schedules on a return with permission', async () => {
    const services = await renderEnabledReminder({ promptResult: 'denied' });

    await setAppActive(services, false);
    services.scheduler.setOptions({ permission: 'granted' });
    await setAppActive(services, true);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(services.scheduler.getPendingNotifications()).toHaveLength(7);
  });

  test('warns in Settings', async () => {
    const services = await renderEnabledReminder({ promptResult: 'denied' });

    await restartApp(services, '/settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

test('offers exact alarms where the system has that setting', async () => {
  const services = await renderEnabledReminder({ hasExactAlarmSetting: true });

  await pressControl(/^Get reminders on time/);

  expect(getCalledMethods(services)).toContain('openExactAlarmSettings');
});

test('does not offer exact alarms elsewhere', async () => {
  await renderEnabledReminder();

  expect(screen.queryByText('Get reminders on time')).toBeNull();
});

test('turns the switch off again with a message when the save fails', async () => {
  const services = await renderReminders();
  services.storage.setFailure((statement) => statement.includes('INTO reminder'));

  await toggleReminder();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test('schedules on Retry after scheduling failed', async () => {
  const { scheduler } = await renderReminders();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Scripted failure'));
  await toggleReminder();

  await pressControl('Retry');

  expect(screen.getByText('Today at 18:00')).toBeOnTheScreen();
});
