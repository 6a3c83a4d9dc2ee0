import { requireOptionalNativeModule } from 'expo';
import type * as ExpoKeyEvent from 'expo-key-event';

import { createKeyboard, type Keyboard, type KeyListenerProps } from './keyboard';

export function createDeviceKeyboard(): Keyboard {
  // Expo Go lacks the native module, and there the package throws on import.
  if (!requireOptionalNativeModule('ExpoKeyEvent')) return createKeyboard(() => null);
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { useKeyEventListener }: typeof ExpoKeyEvent = require('expo-key-event');

  return createKeyboard(function KeyListener({ onKeyPress }: KeyListenerProps) {
    useKeyEventListener(
      (event) =>
        onKeyPress({
          code: event.key,
          isRepeat: Boolean(event.repeat),
          hasModifier: Boolean(event.metaKey || event.ctrlKey || event.altKey),
        }),
      // The `repeat` flag comes only with the modifiers. R is a shortcut, not a reload.
      { captureModifiers: true, preventReload: true },
    );
    return null;
  });
}
