import { createFakeServices } from '@test/fakeServices';

import { DEFAULT_REMINDER, toggleWeekday } from '@/domain/reminder';

import { loadAppStores } from '../appStores';

const MONDAY_REMINDER = { enabled: true, time: '08:30', weekdays: [1] };

let services;
let store;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

const changeReminder = (changes) =>
  store.getState().updateReminder((reminder) => ({ ...reminder, ...changes }));

const getNotifications = () =>
  services.scheduler.getPendingNotifications().map(({ weekday, time }) => [weekday, time]);

const getPromptCount = () =>
  services.scheduler.calls.filter(({ method }) => method === 'requestPermission').length;

const failNextSchedule = () =>
  jest.spyOn(services.scheduler, 'schedule').mockRejectedValueOnce(new Error('Scripted failure'));

async function launchStore() {
  store = (await loadAppStores(services)).reminderStore;
  const stopSync = store.getState().startSync();
  await flushPromises();
  return stopSync;
}

async function returnToForeground() {
  services.lifecycle.setActive(false);
  services.lifecycle.setActive(true);
  await flushPromises();
}

let stopSync;

beforeEach(async () => {
  services = createFakeServices();
  stopSync = await launchStore();
});

test('starts disabled, without a permission prompt', () => {
  expect(store.getState().reminder).toEqual(DEFAULT_REMINDER);
  expect(getPromptCount()).toBe(0);
});

test('schedules nothing for a change while disabled', async () => {
  await changeReminder({ time: '07:00' });

  expect(getNotifications()).toEqual([]);
});

test('schedules only the last of several rapid changes', async () => {
  await Promise.all([
    changeReminder(MONDAY_REMINDER),
    store.getState().updateReminder((reminder) => toggleWeekday(reminder, 3)),
    store.getState().updateReminder((reminder) => toggleWeekday(reminder, 1)),
    changeReminder({ time: '21:00' }),
  ]);

  expect(getNotifications()).toEqual([[3, '21:00']]);
});

test('leaves no notification when disabled while the permission prompt is open', async () => {
  let answerPrompt;
  jest
    .spyOn(services.scheduler, 'requestPermission')
    .mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));
  const enabling = changeReminder(MONDAY_REMINDER);
  await flushPromises();

  const disabling = changeReminder({ enabled: false });
  await flushPromises();
  answerPrompt('granted');
  await Promise.all([enabling, disabling]);

  expect(getNotifications()).toEqual([]);
});

test('cancels notifications whose ids could not be stored', async () => {
  services.storage.setFailure((statement) => statement.startsWith('UPDATE reminder'));
  await changeReminder(MONDAY_REMINDER);
  await services.storage.rawConnection.run('DELETE FROM reminder');
  expect(getNotifications()).toHaveLength(1);

  await launchStore();

  expect(getNotifications()).toEqual([]);
});

describe('with an enabled reminder', () => {
  beforeEach(() => changeReminder(MONDAY_REMINDER));

  test('stores the notification ids', async () => {
    const rows = await services.storage.rawConnection.select(
      'SELECT notification_ids AS ids FROM reminder',
    );

    expect(rows).toEqual([{ ids: '["reminder-1"]' }]);
  });

  test('replaces the notifications on a change', async () => {
    await changeReminder({ time: '20:00', weekdays: [2] });

    expect(getNotifications()).toEqual([[2, '20:00']]);
  });

  test('does not prompt again on a change', async () => {
    await changeReminder({ time: '20:00' });

    expect(getPromptCount()).toBe(1);
  });

  test('cancels the notifications when disabled', async () => {
    await changeReminder({ enabled: false });

    expect(getNotifications()).toEqual([]);
  });

  test('schedules the stored reminder again at launch', async () => {
    await services.scheduler.cancel(['reminder-1']);

    await launchStore();

    expect(getNotifications()).toEqual([[1, '08:30']]);
  });

  test('schedules again on a return to the foreground', async () => {
    await services.scheduler.cancel(['reminder-1']);

    await returnToForeground();

    expect(getNotifications()).toEqual([[1, '08:30']]);
  });

  test('runs no SQL on a return to the foreground', async () => {
    const statementCount = services.storage.statements.length;

    await returnToForeground();

    expect(services.storage.statements).toHaveLength(statementCount);
  });

  test('ignores the foreground after the sync is stopped', async () => {
    const callCount = services.scheduler.calls.length;

    stopSync();
    await returnToForeground();

    expect(services.scheduler.calls).toHaveLength(callCount);
  });

  test('detects a permission that was withdrawn in system settings', async () => {
    services.scheduler.setOptions({ permission: 'denied' });

    await returnToForeground();

    expect(store.getState().scheduleStatus).toBe('denied');
  });

  test('keeps the previous reminder and its notifications when the save fails', async () => {
    services.storage.setFailure((statement) => statement === 'COMMIT');

    await expect(changeReminder({ time: '20:00' })).rejects.toThrow('Injected failure');

    expect(store.getState().reminder).toEqual(MONDAY_REMINDER);
    expect(getNotifications()).toEqual([[1, '08:30']]);
  });

  test('cancels the previous notifications when scheduling a change fails', async () => {
    failNextSchedule();

    await changeReminder({ time: '20:00' });

    expect(store.getState().scheduleStatus).toBe('failed');
    expect(getNotifications()).toEqual([]);
  });

  test('retries a failed scheduling on a return to the foreground', async () => {
    failNextSchedule();
    await changeReminder({ time: '20:00' });

    await returnToForeground();

    expect(getNotifications()).toEqual([[1, '20:00']]);
  });

  test('keeps the notifications when scheduling an unchanged reminder fails', async () => {
    failNextSchedule();

    await returnToForeground();

    expect(getNotifications()).toEqual([[1, '08:30']]);
  });
});
