import { notificationAsync } from 'expo-haptics';

import { deviceHaptics } from '../deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockRejectedValue(new Error('No vibration motor')),
}));

test.each(['success', 'error'])('requests the %s pattern and ignores a rejection', (pattern) => {
  deviceHaptics.playPattern(pattern);

  expect(notificationAsync).toHaveBeenLastCalledWith(pattern);
});
