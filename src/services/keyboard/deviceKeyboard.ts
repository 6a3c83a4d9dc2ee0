import type { Keyboard } from './keyboard';

export function createDeviceKeyboard(): Keyboard {
  return {};
}
