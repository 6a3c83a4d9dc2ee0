import { createFakeBilling } from '@dev/billing.fake';
import { screen } from 'expo-router/testing-library';

import { playSession } from '../playSession';
import { pressControl, renderApp } from '../renderApp';

/** The store is the app's only use of the network. */
async function finishSessionOffline() {
  const services = await renderApp({
    services: { billing: createFakeBilling({ outcome: 'error' }) },
  });
  await pressControl('Start');
  await playSession(services);
  await pressControl('Home');
}

test('acceptance check 7: a session played offline appears in History', async () => {
  await finishSessionOffline();

  await pressControl('History');

  expect(screen.getByRole('button', { name: /^Classic 2-back, .*100%/ })).toBeOnTheScreen();
});

test('acceptance check 7: a session played offline counts in Progress', async () => {
  await finishSessionOffline();

  await pressControl('Progress');

  expect(screen.getByText('One more session of Classic and they appear here.')).toBeOnTheScreen();
});
