import { buildProfile, buildSessionResult, getTimeDaysAgo, OTHER_PROFILE_ID } from '@test/builders';
import { advanceTime, pressControl, renderApp, setAppActive } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('shows the empty state for a profile without sessions', async () => {
  await renderApp();

  expect(screen.getByText('No sessions yet — start at 2-back.')).toBeOnTheScreen();
});

test("lists today's sessions with their score and level change", async () => {
  await renderApp({ sessions: [buildSessionResult({ startTimeMs: getTimeDaysAgo(0, 8, 42) })] });

  expect(
    screen.getByRole('button', { name: 'Classic 2-back, 8:42, 100%, Level up' }),
  ).toBeOnTheScreen();
});

test('uses a 12-hour clock when the locale does', async () => {
  await renderApp({
    sessions: [buildSessionResult({ startTimeMs: getTimeDaysAgo(0, 8, 42) })],
    services: { getLocaleSettings: () => ({ uses24HourClock: false, firstWeekday: 0 }) },
  });

  expect(screen.getByText(/^8:42 AM/)).toBeOnTheScreen();
});

test("counts only the active profile's sessions toward the daily goal", async () => {
  const otherProfile = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });

  await renderApp({
    profiles: [buildProfile(), otherProfile],
    sessions: [buildSessionResult(), buildSessionResult({ profile: otherProfile })],
  });

  expect(screen.getByLabelText('1 of 10 sessions today')).toBeOnTheScreen();
});

test('resets the daily count at midnight', async () => {
  await renderApp({ sessions: [buildSessionResult()], nowMs: getTimeDaysAgo(0, 23, 59) });

  await advanceTime(60_000);
  await advanceTime();

  expect(screen.getByLabelText('0 of 10 sessions today')).toBeOnTheScreen();
});

test('updates the streak on a return to the foreground two days later', async () => {
  const services = await renderApp({ sessions: [buildSessionResult()] });

  await setAppActive(services, false);
  jest.setSystemTime(getTimeDaysAgo(-2));
  await setAppActive(services, true);

  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

test('loads again on Retry after a failed query', async () => {
  const services = await renderApp({ url: '/settings' });
  services.storage.setFailure((statement) => statement.includes('FROM sessions'));
  await pressControl('Close');

  services.storage.clearFailure();
  await pressControl('Retry');

  expect(screen.getByText('No sessions yet — start at 2-back.')).toBeOnTheScreen();
});
