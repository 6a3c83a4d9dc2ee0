import { buildScriptedSession } from '@test/scriptedSession';

import { getTrialSequence } from '../session';
import { getMedianReactionMs, getSensitivity } from '../statistics';

describe('getSensitivity', () => {
  // Expected values come from Python's statistics.NormalDist().inv_cdf.
  test.each([
    { hits: 6, misses: 0, falseAlarms: 0, correctRejections: 14, expected: 3.299148 },
    { hits: 5, misses: 1, falseAlarms: 1, correctRejections: 13, expected: 2.07319 },
    { hits: 0, misses: 6, falseAlarms: 14, correctRejections: 0, expected: -3.299148 },
    { hits: 0, misses: 6, falseAlarms: 0, correctRejections: 14, expected: 0.368681 },
    { hits: 1, misses: 0, falseAlarms: 0, correctRejections: 158, expected: 3.406794 },
  ])(
    'is $expected for $hits hits, $misses misses and $falseAlarms false alarms',
    ({ expected, ...counts }) => {
      expect(getSensitivity({ stream: 'audio', ...counts })).toBeCloseTo(expected, 5);
    },
  );

  test('is 0 when hits and false alarms are equally likely', () => {
    const counts = { hits: 2, misses: 5, falseAlarms: 2, correctRejections: 5 };

    expect(getSensitivity({ stream: 'audio', ...counts })).toBe(0);
  });

  test('is null for arithmetic', () => {
    const counts = { hits: 18, misses: 2, falseAlarms: 0, correctRejections: 0 };

    expect(getSensitivity({ stream: 'arithmetic', ...counts })).toBeNull();
  });
});

describe('getMedianReactionMs', () => {
  /** Trials 1 to 4 are targets, and trial 5 is not. */
  function getMedian(responseMsByTrial: Record<number, number>) {
    const record = buildScriptedSession({
      modeId: 'audio',
      n: 1,
      channels: { audio: [0, 0, 0, 0, 0, 1] },
      responseMs: { audio: responseMsByTrial },
    });
    return getMedianReactionMs(getTrialSequence(record), 'audio');
  }

  test('is the middle of an odd number of hits, in numeric order', () => {
    expect(getMedian({ 1: 1200, 2: 300, 3: 900 })).toBe(900);
  });

  test('is the mean of the middle two of an even number of hits', () => {
    expect(getMedian({ 1: 700, 2: 400, 3: 2000, 4: 500 })).toBe(600);
  });

  test('ignores false alarms', () => {
    expect(getMedian({ 1: 400, 5: 2000 })).toBe(400);
  });

  test('is null without a hit', () => {
    expect(getMedian({ 5: 2000 })).toBeNull();
  });
});
