import { pressControl, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('acceptance check 5: Unlock opens when a free user taps a Workshop mode', async () => {
  await renderApp();
  await pressControl(/^Modes/);

  await pressControl(/^Quad/);

  expect(screen).toHavePathname('/unlock');
});
