import { buildProfile } from '@test/builders';
import { playSession } from '@test/playSession';
import { answerDialog, pressControl, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const SHORT_PROFILE = buildProfile({ settings: { trialsBase: 10, trialsPerN: 0 } });

async function finishSession({ shouldFailSave = false, accuracy = {} } = {}) {
  const services = await renderApp({ profiles: [SHORT_PROFILE] });
  await pressControl('Start');
  services.storage.setFailure((statement) => shouldFailSave && statement === 'COMMIT');
  await playSession(services, { accuracy });
  services.storage.clearFailure();
  return services;
}

test("shows each stream's percentage and counts", async () => {
  await finishSession({ accuracy: { audio: 0 } });

  expect(
    screen.getByLabelText(/^Position, 100%, \d hits?, 0 misses, 0 false alarms$/),
  ).toBeVisible();
  expect(screen.getByLabelText(/^Sound, 0%, 0 hits, \d miss(es)?, 0 false alarms$/)).toBeVisible();
});

test('Again starts the next session at the new level', async () => {
  await finishSession();

  await pressControl('Again');

  expect(screen.getByRole('heading', { name: '3-back' })).toBeOnTheScreen();
});

test("Review trials opens the session's detail", async () => {
  await finishSession();

  await pressControl(/^Review trials/);

  expect(screen.getByRole('heading', { name: 'Classic 2-back' })).toBeOnTheScreen();
});

test('offers no review of a session that was deleted from its detail', async () => {
  const services = await finishSession();
  await pressControl(/^Review trials/);

  await pressControl('Delete session');
  await answerDialog(services, true);

  expect(screen).toHavePathname('/results');
  expect(screen.queryByText('Review trials')).toBeNull();
});

test('a link to Results without a finished session opens Home', async () => {
  await renderApp({ url: '/results' });

  expect(screen).toHavePathname('/');
});

describe('after a failed save', () => {
  test('Retry saves the session', async () => {
    const { storage } = await finishSession({ shouldFailSave: true });
    expect(screen.getByText('This session isn’t saved yet')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(await storage.countRows('sessions')).toBe(1);
  });

  test('cancelling the confirmation stays on Results', async () => {
    const services = await finishSession({ shouldFailSave: true });

    await pressControl('Home');
    await answerDialog(services, false);

    expect(screen).toHavePathname('/results');
  });

  test('confirming leaves for Home', async () => {
    const services = await finishSession({ shouldFailSave: true });

    await pressControl('Home');
    await answerDialog(services, true);

    expect(screen).toHavePathname('/');
  });
});
