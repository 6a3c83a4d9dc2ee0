import type { KeypadKey } from '@/domain/arithmeticEntry';
import type { SessionAction, SessionState } from '@/domain/sessionMachine';
import type { MatchStream } from '@/domain/streams';

import { getMatchStreams } from './controlLayout';

/** A keyboard row per attribute for the left hand, and sounds for the right. Unique in each mode. */
export const STREAM_KEYS: Record<MatchStream, string> = {
  position: 'A',
  position2: 'S',
  position3: 'D',
  position4: 'F',
  color: 'Q',
  color2: 'W',
  color3: 'E',
  color4: 'R',
  image: 'Z',
  image2: 'X',
  image3: 'C',
  image4: 'V',
  shape: 'L',
  symbol: 'H',
  symbolToAudio: 'J',
  audioToSymbol: 'K',
  audio: 'L',
  audio2: 'K',
};

function getKeypadKey(code: string): KeypadKey | undefined {
  if (code === 'Minus' || code === 'NumpadSubtract') return 'minus';
  if (code === 'Backspace') return 'delete';
  return /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1] as KeypadKey | undefined;
}

export function getShortcutAction(state: SessionState, code: string): SessionAction | null {
  if (code === 'Space') {
    return state.phase.name === 'paused' ? { type: 'resume' } : { type: 'pause', reason: 'user' };
  }
  const stream = getMatchStreams(state.mode).find((name) => code === `Key${STREAM_KEYS[name]}`);
  if (stream) return { type: 'match', stream };
  const key = getKeypadKey(code);
  return key ? { type: 'keypad', key } : null;
}

/** Android also reports its volume and back buttons as keys. */
export function isTypingKey(code: string): boolean {
  return /^(Key|Digit|Numpad|Space$)/.test(code);
}
