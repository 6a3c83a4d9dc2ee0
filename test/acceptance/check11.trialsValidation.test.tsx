import { pressControl, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { selectProfiles } from '@/data/profileRepository';

test('acceptance check 11: validation blocks saving 5 base trials, since the minimum is 10', async () => {
  const { storage } = await renderApp({ url: '/mode-settings' });

  fireEvent.changeText(screen.getByLabelText('Base trials'), '5');
  await pressControl('Save');

  expect(screen.getByRole('alert', { name: 'Use 10 to 100' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(await selectProfiles(storage.rawConnection)).toMatchObject([
    { settings: { trialsBase: 20 } },
  ]);
});
