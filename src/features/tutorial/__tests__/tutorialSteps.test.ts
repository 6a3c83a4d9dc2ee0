import { createSessionState } from '@/domain/sessionMachine';
import type { Stream } from '@/domain/streams';
import { setResponse } from '@/domain/trials';

import { getHint } from '../tutorialHints';
import { TUTORIAL_STEPS } from '../tutorialSteps';

const PLANS = TUTORIAL_STEPS.map(({ plan }) => plan);

test('teaches position at 1-back, sound at 1-back, then both at 2-back, in 10 trials each', () => {
  expect(PLANS.map(({ mode, n, trials }) => [mode.streams, n, trials.length])).toEqual([
    [['position'], 1, 10],
    [['audio'], 1, 10],
    [['position', 'audio'], 2, 10],
  ]);
});

test('scripts 3 targets for each stream', () => {
  const targetCounts = PLANS.flatMap(({ mode, trials }) =>
    mode.streams.map((stream) => trials.filter(({ targets }) => targets.includes(stream)).length),
  );

  expect(targetCounts).toEqual([3, 3, 3, 3]);
});

test('scripts one double match in the last step', () => {
  expect(PLANS[2].trials.filter(({ targets }) => targets.length === 2)).toHaveLength(1);
});

test.each<[number, number, Stream[], string]>([
  [0, 0, [], 'Nothing to compare yet. Just remember it.'],
  [0, 2, [], 'Same as last time? If not, just wait.'],
  [0, 2, ['position'], 'Yes, the same square as last time.'],
  [0, 3, [], 'Missed one: the last square matched.'],
  [1, 1, ['audio'], 'No, a different letter from last time.'],
  [2, 2, ['position', 'audio'], 'No, a different letter from 2 back.'],
  [2, 8, ['position', 'audio'], 'Yes, the same square and letter as 2 back.'],
])(
  'at step %i, trial %i, responses %j get the hint "%s"',
  (stepIndex, trialIndex, streams, text) => {
    const trials = [...PLANS[stepIndex].trials];
    for (const stream of streams) trials[trialIndex] = setResponse(trials[trialIndex], stream, 400);

    const hint = getHint({ ...createSessionState(PLANS[stepIndex]), trials, trialIndex });

    expect(hint.text).toBe(text);
  },
);
