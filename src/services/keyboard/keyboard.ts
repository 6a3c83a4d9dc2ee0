import type { ComponentType } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface KeyPress {
  /** The physical key, named as in UI Events: `KeyA`, `Digit7`, `Space`. */
  code: string;
  /** True for the events that a held key sends after its first. */
  isRepeat: boolean;
  /** Command, Control or Option is down, so the key belongs to a system shortcut. */
  hasModifier: boolean;
}

export interface KeyListenerProps {
  onKeyPress: (keyPress: KeyPress) => void;
}

export interface Keyboard {
  /** Reports hardware key presses while it is mounted, and renders nothing. */
  KeyListener: ComponentType<KeyListenerProps>;
  /** Neither platform reports an attached keyboard, so the first key press sets this. */
  isInUseStore: StoreApi<boolean>;
}

export function createKeyboard(KeyListener: Keyboard['KeyListener']): Keyboard {
  return { KeyListener, isInUseStore: createStore<boolean>(() => false) };
}
