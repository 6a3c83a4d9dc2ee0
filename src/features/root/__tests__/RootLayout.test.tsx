import { buildSessionResult } from '@test/builders';
import { advanceTime, pressControl, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

async function launchWithUnreadableDatabase() {
  const services = await renderApp({ sessions: [buildSessionResult()] });
  services.storage.setFailure(() => true);
  await restartApp(services);
  return services;
}

test('opens Welcome on a fresh install', async () => {
  await renderApp({ profiles: [] });

  expect(screen).toHavePathname('/welcome');
});

test('opens Welcome from a deep link when no profile exists', async () => {
  await renderApp({ profiles: [], url: '/session' });

  expect(screen).toHavePathname('/welcome');
});

test('shows an error screen when the database fails to open', async () => {
  await launchWithUnreadableDatabase();

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('opens the unchanged data on Retry', async () => {
  const services = await launchWithUnreadableDatabase();

  services.storage.clearFailure();
  await pressControl('Retry');
  await advanceTime();

  expect(screen.getByLabelText('1 of 10 sessions today')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const services = await renderApp();
  await services.storage.rawConnection.execute('PRAGMA user_version = 99');

  await restartApp(services);

  expect(screen.getByText('Update Backspan')).toBeOnTheScreen();
});

test('applies the stored theme to the system UI', async () => {
  const { systemUi } = await renderApp({ preferences: { theme: 'dark' } });

  expect(systemUi.applyTheme).toHaveBeenLastCalledWith('dark', '#0F1020');
});

test('leads from an unknown route to Home', async () => {
  await renderApp({ url: '/unknown' });

  await pressControl('Go to Home');

  expect(screen).toHavePathname('/');
});
