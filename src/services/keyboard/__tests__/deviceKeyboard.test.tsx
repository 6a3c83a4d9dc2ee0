import { render } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { useKeyEventListener, type KeyPressEvent } from 'expo-key-event';

import { createDeviceKeyboard } from '../deviceKeyboard';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

function renderListener(nativeModule: object | null = {}) {
  jest.mocked(useKeyEventListener).mockClear();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  const { KeyListener } = createDeviceKeyboard();
  const onKeyPress = jest.fn();
  render(<KeyListener onKeyPress={onKeyPress} />);
  return onKeyPress;
}

test('does not use the package without its native module, as in Expo Go', () => {
  renderListener(null);

  expect(useKeyEventListener).not.toHaveBeenCalled();
});

test('asks for the repeat flag, and keeps R from reloading a development build', () => {
  renderListener();

  expect(useKeyEventListener).toHaveBeenCalledWith(expect.any(Function), {
    captureModifiers: true,
    preventReload: true,
  });
});

test.each<[string, Partial<KeyPressEvent>, object]>([
  ['a plain key', {}, { isRepeat: false, hasModifier: false }],
  ['a held key', { repeat: true }, { isRepeat: true, hasModifier: false }],
  ['a key with Command', { metaKey: true }, { isRepeat: false, hasModifier: true }],
])('reports %s', (_title, flags, expectedFlags) => {
  const onKeyPress = renderListener();

  jest.mocked(useKeyEventListener).mock.calls[0][0]({ key: 'KeyA', eventType: 'press', ...flags });

  expect(onKeyPress).toHaveBeenCalledWith({ code: 'KeyA', ...expectedFlags });
});
