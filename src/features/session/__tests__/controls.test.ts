import { getMode, MODES } from '@/domain/modes';
import { DEFAULT_MODE_SETTINGS } from '@/domain/modeSettings';
import { createSessionState, type SessionState } from '@/domain/sessionMachine';
import { buildTrials, setResponse } from '@/domain/trials';

import { getButtonColumns, getButtonRows, getMatchStreams } from '../controlLayout';
import { getMatchFeedback } from '../feedback';
import { getShortcutAction, isTypingKey, STREAM_KEYS } from '../shortcuts';

/** A 1-back session in which only trial 1 is a target, while `trialIndex` shows its stimulus. */
function buildState(trialIndex: number, hasResponse = false): SessionState {
  const rule = { mode: getMode('position'), n: 1 };
  const trials = buildTrials(rule, [{ position: 0 }, { position: 0 }, { position: 1 }]);
  if (hasResponse) trials[trialIndex] = setResponse(trials[trialIndex], 'position', 400);
  const state = createSessionState({ ...rule, trials, settings: DEFAULT_MODE_SETTINGS });
  return { ...state, trialIndex, phase: { name: 'running', onsetMs: 0, hideDeadlineMs: 500 } };
}

describe('in every mode', () => {
  test('the rows hold each match stream once, in stream order', () => {
    expect(MODES.map((mode) => getButtonRows(mode).flat())).toEqual(MODES.map(getMatchStreams));
  });

  test('the landscape columns hold each match stream once, in stream order', () => {
    const streams = MODES.map(getButtonColumns).map(({ left, right }) => [...left, ...right]);

    expect(streams).toEqual(MODES.map(getMatchStreams));
  });

  test('the buttons take at most 3 rows of 4, which fit the smallest phone', () => {
    const rowsByMode = MODES.map(getButtonRows);

    expect(Math.max(...rowsByMode.map((rows) => rows.length))).toBe(3);
    expect(Math.max(...rowsByMode.flat().map((row) => row.length))).toBe(4);
  });

  test('no two streams share a key', () => {
    const keysByMode = MODES.map((mode) => getMatchStreams(mode).map((name) => STREAM_KEYS[name]));

    expect(keysByMode.filter((keys) => new Set(keys).size < keys.length)).toEqual([]);
  });
});

test.each([
  ['KeyA', { type: 'match', stream: 'position' }],
  ['KeyL', { type: 'match', stream: 'audio' }],
  ['Digit7', { type: 'keypad', key: '7' }],
  ['Minus', { type: 'keypad', key: 'minus' }],
  ['Backspace', { type: 'keypad', key: 'delete' }],
  ['Space', { type: 'pause', reason: 'user' }],
  ['KeyP', null],
])('%s maps to %j in classic', (code, expectedAction) => {
  const state = { ...buildState(1), mode: getMode('classic') };

  expect(getShortcutAction(state, code)).toEqual(expectedAction);
});

test("does not take Android's volume button for a keyboard", () => {
  expect(['KeyP', 'AudioVolumeUp', '24'].filter(isTypingKey)).toEqual(['KeyP']);
});

test.each([
  ['a hit', buildState(1, true), 'hit', 'pressed'],
  ['a false alarm', buildState(2, true), 'falseAlarm', 'pressed'],
  ['a miss in the previous trial', buildState(2), 'miss', null],
  ['a target that still has time', buildState(1), null, null],
])('gives the feedback for %s, with flashes on and off', (_title, state, whenOn, whenOff) => {
  expect(getMatchFeedback(state, 'position', true)).toBe(whenOn);
  expect(getMatchFeedback(state, 'position', false)).toBe(whenOff);
});
