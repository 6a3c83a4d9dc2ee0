import type { Mode } from '@/domain/modes';
import type { Stream } from '@/domain/streams';

import { formatCount } from './format';
import { getStreamName } from './streamStrings';

/** The streams that have a rule of their own. Those of objects 2 to 4 share the first object's. */
export type ExplainedStream = Exclude<Stream, `${'position' | 'color' | 'image'}${number}`>;

const STREAM_RULES: Record<ExplainedStream, string> = {
  position: 'The same square lights up.',
  color: 'The color is the same.',
  image: 'The picture is the same.',
  shape: 'The outline is the same.',
  symbol: 'You see what you saw.',
  symbolToAudio: 'You see what you heard.',
  audioToSymbol: 'You hear what you saw.',
  audio: 'The sound is the same.',
  audio2: 'The second sound is the same. Both play at once.',
  arithmetic: 'Start from the earlier number: 8\u00a0÷\u00a02, so you type\u00a04.',
};

/** These replace `STREAM_RULES` in a mode with several objects. */
const OBJECT_RULES: Partial<Record<ExplainedStream, string>> = {
  position: 'That object is in the same square.',
  color: 'That object has the same color.',
  image: 'That object has the same picture.',
};

export function isExplainedStream(stream: Stream): stream is ExplainedStream {
  return stream in STREAM_RULES;
}

function getObjectRule(stream: ExplainedStream, mode: Mode): string | undefined {
  return mode.objects > 1 ? OBJECT_RULES[stream] : undefined;
}

/** "trial 4 with trial 3", from one-based trial numbers. */
function formatComparison(current: number, reference: number): string {
  return `trial\u00a0${current} with trial\u00a0${reference}`;
}

export const explanationStrings = {
  forwardTitle: (n: number) => `Look ${formatCount(n, 'step')} back`,
  forwardRule: (n: number) =>
    `Compare each trial with the one ${n === 1 ? 'just' : `${n}\u00a0steps`} before it: ${formatComparison(n + 1, 1)}, ${formatComparison(n + 2, 2)}, and so on.`,
  crabTitle: 'Look back in reverse',
  crabRule: (n: number) =>
    n === 1
      ? 'At 1-back, compare each trial with the one just before it. From 2-back on, trials come in blocks, and you go through the previous block backward.'
      : `Trials come in blocks of ${n}. In each block, go through the previous one backward: compare ${formatComparison(n + 1, n)}, ${formatComparison(n + 2, n - 1)}, and so on.`,
  objectsTitle: (objectCount: number) => `Follow ${objectCount} objects`,
  objectsRule:
    'They appear together, each with its own number and buttons. Here only object\u00a01 is in the same square, so you tap Position\u00a01.',
  streamsTitle({ streams }: Mode): string {
    if (!streams.includes('arithmetic')) return 'Tap each match';
    return streams.length === 1 ? 'Calculate every trial' : 'Calculate, and tap each match';
  },
  streamsNote({ streams }: Mode): string {
    if (streams.includes('arithmetic')) {
      return 'Each trial shows a number and +, −, × or ÷. What you have typed when the next trial starts is your answer.';
    }
    if (streams.includes('symbol')) {
      return 'Each trial shows the name of one sound while a sound plays. Remember both, since each can come back either way.';
    }
    return streams.length === 1
      ? 'If it doesn’t match, just wait.'
      : 'Several can match at once. If nothing matches, just wait.';
  },
  /** "Sound", or "Position 1–3" for the buttons of several objects. */
  buttonNames(stream: ExplainedStream, mode: Mode): string {
    const name = getStreamName(stream, mode);
    return getObjectRule(stream, mode) ? `${name}–${mode.objects}` : name;
  },
  streamRule(stream: ExplainedStream, mode: Mode): string {
    if (stream === 'audio' && mode.streams.includes('symbol')) return 'You hear what you heard.';
    return getObjectRule(stream, mode) ?? STREAM_RULES[stream];
  },
  referenceLabel: (n: number, isCrab: boolean) => (isCrab ? 'Earlier' : `${n} back`),
  currentLabel: 'Now',
  arithmeticExample: { reference: '8', current: '÷2' },
} as const;
