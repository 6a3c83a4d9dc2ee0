import { screen } from 'expo-router/testing-library';

import { buildProfile } from '../builders';
import { playSession } from '../playSession';
import { pressControl, renderApp, restartApp } from '../renderApp';

test('acceptance check 4: 100% with adaptation off leaves the profile at 2-back', async () => {
  const services = await renderApp({ profiles: [buildProfile({ adaptive: false })] });
  await pressControl('Start');

  await playSession(services);

  expect(screen.getByLabelText('Score 100% at 2-back')).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.getByRole('heading', { name: '2-back' })).toBeOnTheScreen();
});
