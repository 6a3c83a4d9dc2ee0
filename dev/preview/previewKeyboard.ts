import type { Keyboard } from '@/services/keyboard/keyboard';

export function createPreviewKeyboard(): Keyboard {
  return {};
}
