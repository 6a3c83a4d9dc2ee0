import type { MatchStream } from '@/domain/streams';

import { formatCount } from './format';

/** The streams that have a rule of their own. Those of objects 2 to 4 share the first object's. */
export type ExplainedStream =
  Exclude<MatchStream, `${'position' | 'color' | 'image'}${number}`> | 'arithmetic';

const STREAM_RULES: Record<ExplainedStream, string> = {
  position: 'The same square lights up.',
  color: 'The color is the same.',
  image: 'The picture is the same.',
  shape: 'The outline is the same.',
  symbol: 'You see what you saw.',
  symbolToAudio: 'You see what you heard.',
  audioToSymbol: 'You hear what you saw.',
  audio: 'You hear what you heard.',
  audio2: 'The second sound is the same. Both play at once.',
  arithmetic: 'Type the answer, earlier number first: 8\u00a0÷\u00a02\u00a0=\u00a04.',
};

export const explanationStrings = {
  forwardTitle: (n: number) => `Look ${formatCount(n, 'step')} back`,
  forwardRule: (n: number) =>
    `Compare each trial with the one ${n === 1 ? 'just' : `${n} steps`} before it: trial ${n + 1} with trial 1, trial ${n + 2} with trial 2, and so on.`,
  crabTitle: 'Look back in reverse',
  crabRule: (n: number) =>
    n === 1
      ? 'At 1-back, compare each trial with the one just before it. From 2-back on, trials come in blocks, and you go through the previous block backward.'
      : `Trials come in blocks of ${n}. Go through the previous block backward: compare trial ${n + 1} with trial ${n}, trial ${n + 2} with trial ${n - 1}, and so on. Each block sets up the next.`,
  objectsTitle: (objectCount: number) => `Follow ${objectCount} objects`,
  objectsRule:
    'They appear together, each with its own number and buttons. Here only object 1 is in the same square, so you tap Position\u00a01.',
  matchTitle: 'Tap each match',
  arithmeticTitle: 'Calculate every trial',
  mixedTitle: 'Calculate, and tap each match',
  matchNote: 'Several can match at once. If nothing matches, just wait.',
  singleMatchNote: 'If it doesn’t match, just wait.',
  arithmeticNote: 'Whatever you have typed when the next trial starts is your answer.',
  referenceLabel: (n: number, isCrab: boolean) => (isCrab ? 'Earlier' : `${n} back`),
  currentLabel: 'Now',
  streamRules: STREAM_RULES,
  arithmeticExample: { reference: '8', current: '÷2' },
  streamRange: (firstName: string, objectCount: number) => `${firstName}–${objectCount}`,
} as const;
