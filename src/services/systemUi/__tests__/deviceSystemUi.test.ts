import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { createDeviceSystemUi } from '../deviceSystemUi';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

test('holds the splash screen from creation', () => {
  createDeviceSystemUi();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDeviceSystemUi().applyTheme(preference, '#0F1020');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
