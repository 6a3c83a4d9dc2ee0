import { useEffect } from 'react';

import { createKeyboard, type KeyListenerProps, type KeyPress } from '@/services/keyboard/keyboard';

export function createFakeKeyboard() {
  const listeners = new Set<KeyListenerProps['onKeyPress']>();
  function KeyListener({ onKeyPress }: KeyListenerProps) {
    useEffect(() => {
      listeners.add(onKeyPress);
      return () => void listeners.delete(onKeyPress);
    }, [onKeyPress]);
    return null;
  }
  return {
    ...createKeyboard(KeyListener),
    emitKeyPress(code: string, overrides: Partial<KeyPress> = {}) {
      const keyPress = { code, isRepeat: false, hasModifier: false, ...overrides };
      [...listeners].forEach((listener) => listener(keyPress));
    },
  };
}
