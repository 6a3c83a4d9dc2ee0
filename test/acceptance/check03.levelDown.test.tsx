import { createSeededRandom } from '@dev/seededRandom';
import { screen } from 'expo-router/testing-library';

import { buildProfile } from '../builders';
import { playSession } from '../playSession';
import { pressControl, renderApp, restartApp } from '../renderApp';

/** Generates 5 sound targets at 3-back, so that 2 hits are exactly 40%. */
const SEED = 4;

test('acceptance check 3: 40% in one stream at 3-back with failStreak 2 lowers the profile to 2-back', async () => {
  const services = await renderApp({
    profiles: [buildProfile({ currentN: 3, failStreak: 2 })],
    services: { random: createSeededRandom(SEED) },
  });
  await pressControl('Start');

  await playSession(services, { accuracy: { audio: 0.4 } });

  expect(screen.getByText(/^Sound scored 40%/)).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.getByRole('heading', { name: '2-back' })).toBeOnTheScreen();
});
