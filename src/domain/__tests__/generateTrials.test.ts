import { createSeededRandom } from '@dev/seededRandom';
import { simulateResponses } from '@dev/simulatedResponses';
import { assert, constantFrom, integer, property, record } from 'fast-check';

import { createRange } from '../arrays';
import { getChannelValues, isPositionChannel } from '../channelValues';
import { generateTrials } from '../generation/generateTrials';
import { getMode, MODES, type Mode } from '../modes';
import { DEFAULT_MODE_SETTINGS } from '../modeSettings';
import { scoreSession } from '../scoring';
import { getChannels } from '../streams';
import { getExpectedAnswer, getReferenceIndex } from '../trials';

function generateSequence(mode: Mode, n: number, overrides = {}, seed = 1) {
  const settings = { ...DEFAULT_MODE_SETTINGS, ...overrides };
  return { mode, n, settings, trials: generateTrials(mode, n, settings, createSeededRandom(seed)) };
}

/** Every mode at every N and grid size. */
const ALL_SEQUENCES = MODES.flatMap((mode, modeIndex) =>
  createRange(36).map((index) =>
    generateSequence(
      mode,
      1 + (index % 12),
      { gridSize: 3 + Math.floor(index / 12) },
      modeIndex * 36 + index,
    ),
  ),
);

function listViolations(isValid: (sequence: (typeof ALL_SEQUENCES)[number]) => boolean) {
  return ALL_SEQUENCES.filter((sequence) => !isValid(sequence)).map(
    ({ mode, n, settings }) => `${mode.id} n=${n} gridSize=${settings.gridSize}`,
  );
}

const arbitrarySequence = record({
  mode: constantFrom(...MODES),
  n: integer({ min: 1, max: 12 }),
  seed: integer(),
  settings: record({
    gridSize: integer({ min: 3, max: 5 }),
    trialsBase: integer({ min: 10, max: 100 }),
    trialsPerN: integer({ min: 0, max: 5 }),
    matchRate: constantFrom(0.2, 0.3, 0.4),
  }),
}).map(({ mode, n, settings, seed }) => generateSequence(mode, n, settings, seed));

describe('for every mode, N and grid size', () => {
  test('presents only values that the channel has', () => {
    const violations = listViolations(({ mode, settings, trials }) =>
      getChannels(mode.streams).every((channel) => {
        const values = getChannelValues(channel, settings.gridSize);
        return trials.every(({ stimuli }) => values.includes(stimuli[channel]));
      }),
    );
    expect(violations).toEqual([]);
  });

  test('never puts two objects in one cell', () => {
    const violations = listViolations(({ mode, trials }) => {
      const channels = getChannels(mode.streams).filter(isPositionChannel);
      return trials.every(
        ({ stimuli }) => new Set(channels.map((name) => stimuli[name])).size === channels.length,
      );
    });
    expect(violations).toEqual([]);
  });

  test('gives a perfect player 1', () => {
    const random = createSeededRandom(2);
    const violations = listViolations(
      (sequence) =>
        scoreSession({ ...sequence, trials: simulateResponses(sequence, 0, random) }).overall === 1,
    );
    expect(violations).toEqual([]);
  });

  test('gives a silent player 0 in every stream', () => {
    const violations = listViolations((sequence) =>
      scoreSession(sequence).perStream.every(({ score }) => score === 0),
    );
    expect(violations).toEqual([]);
  });

  test('gives every arithmetic trial an integer answer', () => {
    const violations = listViolations(
      (sequence) =>
        !sequence.mode.streams.includes('arithmetic') ||
        sequence.trials
          .slice(sequence.n)
          .every(({ index }) => Number.isInteger(getExpectedAnswer(sequence, index))),
    );
    expect(violations).toEqual([]);
  });
});

describe('target rate', () => {
  function getLargestRateError(sequences: typeof ALL_SEQUENCES, matchRate: number) {
    const scoredTrials = sequences.flatMap(({ trials, n }) => trials.slice(n));
    const rateErrors = sequences[0].mode.streams
      .filter((stream) => stream !== 'arithmetic')
      .map((stream) => scoredTrials.filter(({ targets }) => targets.includes(stream)).length)
      .map((targetCount) => Math.abs(targetCount / scoredTrials.length - matchRate));
    const standardError = Math.sqrt((matchRate * (1 - matchRate)) / scoredTrials.length);
    return Math.max(0, ...rateErrors) / standardError;
  }

  test('is within 4 standard errors of matchRate for each stream of every mode', () => {
    const modeIds = MODES.filter((mode) => {
      const sequences = ALL_SEQUENCES.filter((sequence) => sequence.mode === mode);
      return getLargestRateError(sequences, DEFAULT_MODE_SETTINGS.matchRate) > 4;
    }).map(({ id }) => id);
    expect(modeIds).toEqual([]);
  });

  test.each([
    ['classic', 0.2],
    ['classic', 0.4],
    ['crossmodal', 0.2],
    ['crossmodal', 0.4],
    ['position.crab.x4', 0.2],
    ['position.crab.x4', 0.4],
  ])('of %s follows a matchRate of %d', (modeId, matchRate) => {
    const sequences = createRange(100).map((seed) =>
      generateSequence(getMode(modeId), 1 + (seed % 12), { matchRate, trialsBase: 100 }, seed),
    );
    expect(getLargestRateError(sequences, matchRate)).toBeLessThan(4);
  });
});

test('a trial is a target exactly when it repeats its reference', () => {
  assert(
    property(arbitrarySequence, (sequence) => {
      const { mode, n, trials } = sequence;
      const channels = getChannels(mode.streams).filter((name) => mode.streams.includes(name));
      return trials.slice(n).every(({ index, stimuli, targets }) => {
        const reference = trials[getReferenceIndex(sequence, index)].stimuli;
        return channels.every(
          (channel) => targets.includes(channel) === (stimuli[channel] === reference[channel]),
        );
      });
    }),
  );
});

test('outcome counts sum to the scored trials', () => {
  assert(
    property(arbitrarySequence, integer(), (sequence, seed) => {
      const trials = simulateResponses(sequence, 0.5, createSeededRandom(seed));
      for (const score of scoreSession({ ...sequence, trials }).perStream) {
        expect(score.hits + score.misses + score.falseAlarms + score.correctRejections).toBe(
          trials.length - sequence.n,
        );
      }
    }),
  );
});

test('every stream has a target in the shortest session at the lowest matchRate', () => {
  const mode = getMode('position-color-audio-audio2.x4');
  assert(
    property(integer(), (seed) => {
      const settings = { trialsBase: 10, trialsPerN: 0, matchRate: 0.2 };
      const { trials } = generateSequence(mode, 12, settings, seed);
      expect(new Set(trials.flatMap(({ targets }) => targets)).size).toBe(10);
    }),
  );
});

test.each([
  [3, [0, 1, 2, 3, 5, 6, 7, 8]],
  [4, createRange(16)],
  [5, createRange(25).filter((cell) => cell !== 12)],
])('a grid of size %d uses every cell except the fixation cross', (gridSize, expectedCells) => {
  const cells = ALL_SEQUENCES.filter(
    ({ mode, settings }) => mode.id === 'classic' && settings.gridSize === gridSize,
  ).flatMap(({ trials }) => trials.map(({ stimuli }) => stimuli.position));
  expect(new Set(cells)).toEqual(new Set(expectedCells));
});
