import { createRange } from '../arrays';
import { getMode } from '../modes';
import { buildTrials, getExpectedAnswer, getReferenceIndex, setResponse } from '../trials';

function listReferenceIndexes(modeId: string, n: number, trialCount: number) {
  return createRange(trialCount).map((index) =>
    getReferenceIndex({ mode: getMode(modeId), n }, index),
  );
}

test('a forward mode refers n trials back', () => {
  expect(listReferenceIndexes('classic', 2, 5)).toEqual([null, null, 0, 1, 2]);
});

test('a crab mode mirrors the previous block, also in a partial last block', () => {
  expect(listReferenceIndexes('preset.crab-back', 3, 8)).toEqual([null, null, null, 2, 1, 0, 5, 4]);
});

test.each([
  ['symbolToAudio', { symbol: 2, audio: 7 }],
  ['audioToSymbol', { symbol: 7, audio: 1 }],
])('%s compares one channel with the reference of the other', (stream, stimuli) => {
  const trials = buildTrials({ mode: getMode('crossmodal'), n: 1 }, [
    { symbol: 1, audio: 2 },
    stimuli,
  ]);
  expect(trials[1].targets).toEqual([stream]);
});

test.each([
  ['+', 0, 15],
  ['−', 1, 9],
  ['×', 2, 36],
  ['÷', 3, 4],
])(
  'the expected answer is the reference number %s the current one',
  (_symbol, operator, answer) => {
    const rule = { mode: getMode('arithmetic'), n: 1 };
    const trials = buildTrials(rule, [
      { number: 12, operator: 0 },
      { number: 3, operator },
    ]);
    expect(getExpectedAnswer({ ...rule, trials }, 1)).toBe(answer);
  },
);

describe('setResponse', () => {
  const [trial] = buildTrials({ mode: getMode('classic'), n: 1 }, [{ position: 0, audio: 0 }]);

  test('lists responses in stream order, whatever the order of the presses', () => {
    const { responses } = setResponse(setResponse(trial, 'audio', 400), 'position', 500);
    expect(responses).toEqual(['position', 'audio']);
  });

  test('clears a response when elapsedMs is null', () => {
    expect(setResponse(setResponse(trial, 'audio', 400), 'audio', null)).toEqual(trial);
  });
});
