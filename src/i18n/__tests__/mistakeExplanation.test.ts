import { buildScriptedSession, LETTERS, type SessionScript } from '@test/scriptedSession';

import { findMistakes } from '@/domain/mistakes';
import { getTrialSequence } from '@/domain/session';
import type { Stream } from '@/domain/streams';

import { explainMistake } from '../mistakeExplanation';

const { H, K, L, Q, R, S, T } = LETTERS;

/** The explanation of the last trial's mistake on `stream`. */
function explainLastTrial(stream: Stream, script: SessionScript) {
  const record = buildScriptedSession(script);
  const sequence = getTrialSequence(record);
  const mistake = findMistakes(sequence).find(
    (candidate) => candidate.stream === stream && candidate.trialIndex === record.trials.length - 1,
  );
  return mistake && explainMistake(sequence, record.session.settings, mistake);
}

function explainPress(modeId: string, n: number, audio: number[]) {
  const responseMs = { audio: { [audio.length - 1]: 500 } };
  return explainLastTrial('audio', { modeId, n, channels: { audio }, responseMs });
}

describe('a forward mode', () => {
  test('names the trial that a miss should have matched', () => {
    const script = { modeId: 'audio', n: 3, channels: { audio: [H, R, K, L, R] } };

    expect(explainLastTrial('audio', script)).toBe('R was 3 back, at trial 2');
  });

  test('names a lure one step nearer than the reference', () => {
    expect(explainPress('audio', 3, [K, R, L, R])).toBe('R was 2 back, not 3');
  });

  test('names a lure one step farther than the reference', () => {
    expect(explainPress('audio', 2, [R, K, L, R])).toBe('R was 3 back, not 2');
  });

  test('prefers the nearer of two lures', () => {
    expect(explainPress('audio', 2, [R, K, R, R])).toBe('R was 1 back, not 2');
  });

  test('names the reference of a false alarm that is two steps off', () => {
    expect(explainPress('audio', 3, [K, L, R, R])).toBe('K was 3 back, so no match');
  });

  test('does not count the trial itself as a lure at 1-back', () => {
    expect(explainPress('audio', 1, [K, R])).toBe('K was 1 back, so no match');
  });

  test('finds no mistake in a hit', () => {
    expect(explainPress('audio', 1, [R, R])).toBeUndefined();
  });
});

describe('a crab mode', () => {
  test('gives the mirrored distance of a miss', () => {
    const script = { modeId: 'audio.crab', n: 3, channels: { audio: [R, K, L, Q, S, R] } };

    expect(explainLastTrial('audio', script)).toBe('R was 5 back, at trial 1');
  });

  test('finds a lure next to the mirrored reference', () => {
    expect(explainPress('audio.crab', 3, [K, R, L, Q, S, R])).toBe('R was 4 back, not 5');
  });
});

describe('a cross-modal mode', () => {
  const modeId = 'crossmodal';

  test('says that a missed symbol was heard before', () => {
    const channels = { symbol: [H, R], audio: [R, T] };

    expect(explainLastTrial('symbolToAudio', { modeId, n: 1, channels })).toBe(
      'R was heard 1 back, at trial 1',
    );
  });

  test('finds a lure on the reference channel', () => {
    const channels = { symbol: [K, R, S], audio: [H, L, R] };
    const responseMs = { audioToSymbol: { 2: 500 } };

    expect(explainLastTrial('audioToSymbol', { modeId, n: 2, channels, responseMs })).toBe(
      'R was seen 1 back, not 2',
    );
  });

  test('ignores a repeat on the other channel', () => {
    const channels = { symbol: [K, L, S], audio: [H, R, R] };
    const responseMs = { audioToSymbol: { 2: 500 } };

    expect(explainLastTrial('audioToSymbol', { modeId, n: 2, channels, responseMs })).toBe(
      'K was seen 2 back, so no match',
    );
  });
});

describe('arithmetic', () => {
  const subtraction = {
    modeId: 'preset.arithmetic',
    n: 2,
    channels: { number: [7, 12, 9], operator: [0, 0, 1] },
  };

  test.each([
    ['a wrong answer', { 2: 2 }],
    ['a blank answer', {}],
  ])('gives the correct sum for %s', (_description, answers) => {
    expect(explainLastTrial('arithmetic', { ...subtraction, answers })).toBe(
      '7 was 2 back. Correct: 7 − 9 = −2',
    );
  });

  test('recognizes an answer computed from the neighboring number', () => {
    expect(explainLastTrial('arithmetic', { ...subtraction, answers: { 2: 3 } })).toBe(
      '12 was 1 back, not 2. Correct: 7 − 9 = −2',
    );
  });
});

describe('stimulus names', () => {
  test.each([
    [3, 6, 'Bottom left'],
    [5, 8, 'Row 2, column 4'],
  ])('on a grid of size %i, cell %i is "%s"', (gridSize, cell, name) => {
    const channels = { position: [cell, cell] };

    expect(
      explainLastTrial('position', { modeId: 'position', n: 1, channels, settings: { gridSize } }),
    ).toBe(`${name} was 1 back, at trial 1`);
  });

  test('the second sound uses the labels of its own set', () => {
    const channels = { audio: [H, K], audio2: [1, 1] };

    expect(explainLastTrial('audio2', { modeId: 'audio-audio2', n: 1, channels })).toBe(
      'C4 was 1 back, at trial 1',
    );
  });
});
