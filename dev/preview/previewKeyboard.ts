import { createKeyboard, type Keyboard, type KeyListenerProps } from '@/services/keyboard/keyboard';
import { useEffect } from 'react';

function KeyListener({ onKeyPress }: KeyListenerProps): null {
  useEffect(() => {
    function reportKeyPress(event: KeyboardEvent): void {
      // Space would otherwise also press the focused button.
      if (event.code === 'Space') {
        event.preventDefault();
        event.stopPropagation();
      }
      onKeyPress({
        code: event.code,
        isRepeat: event.repeat,
        hasModifier: event.metaKey || event.ctrlKey || event.altKey,
      });
    }
    window.addEventListener('keydown', reportKeyPress, { capture: true });
    return () => window.removeEventListener('keydown', reportKeyPress, { capture: true });
  }, [onKeyPress]);
  return null;
}

export function createPreviewKeyboard(): Keyboard {
  return createKeyboard(KeyListener);
}
