import { screen } from 'expo-router/testing-library';

import { playSession } from '../playSession';
import { pressControl, renderApp, restartApp } from '../renderApp';

test('acceptance check 2: 100% in both streams at 2-back raises the profile to 3-back', async () => {
  const services = await renderApp();
  await pressControl('Start');

  const trialCount = await playSession(services);

  expect(trialCount).toBe(22);
  expect(screen.getByText('Level up +1')).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.getByRole('heading', { name: '3-back' })).toBeOnTheScreen();
});
