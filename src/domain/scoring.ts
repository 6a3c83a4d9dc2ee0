import { getElement } from './arrays';
import type { Stream } from './streams';
import { getExpectedAnswer, type TrialSequence } from './trials';

export type Outcome = 'hit' | 'miss' | 'falseAlarm' | 'correctRejection';

export interface OutcomeCounts {
  hits: number;
  misses: number;
  falseAlarms: number;
  correctRejections: number;
}

export interface StreamScore extends OutcomeCounts {
  stream: Stream;
  score: number;
}

export interface SessionScore {
  perStream: readonly StreamScore[];
  overall: number;
}

const COUNT_NAMES: Record<Outcome, keyof OutcomeCounts> = {
  hit: 'hits',
  miss: 'misses',
  falseAlarm: 'falseAlarms',
  correctRejection: 'correctRejections',
};

/** Null for the first `n` trials, which are unscored. */
export function getOutcome(
  sequence: TrialSequence,
  trialIndex: number,
  stream: Stream,
): Outcome | null {
  if (trialIndex < sequence.n) return null;
  const trial = getElement(sequence.trials, trialIndex);
  if (stream === 'arithmetic') {
    return trial.answer === getExpectedAnswer(sequence, trialIndex) ? 'hit' : 'miss';
  }
  const hasResponse = trial.responses.includes(stream);
  if (trial.targets.includes(stream)) return hasResponse ? 'hit' : 'miss';
  return hasResponse ? 'falseAlarm' : 'correctRejection';
}

/** Hits per `scale` attempts. One division keeps a whole percentage exact. */
function getHitRatio({ hits, misses, falseAlarms }: OutcomeCounts, scale: number): number {
  const denominator = hits + misses + falseAlarms;
  return denominator === 0 ? scale : (hits * scale) / denominator;
}

/** Rounds down, so that 79.6 never shows as the 80 that raises the level. */
export function getStreamPercent(counts: OutcomeCounts): number {
  return Math.floor(getHitRatio(counts, 100));
}

function scoreStream(sequence: TrialSequence, stream: Stream): StreamScore {
  const counts: OutcomeCounts = { hits: 0, misses: 0, falseAlarms: 0, correctRejections: 0 };
  for (let trialIndex = 0; trialIndex < sequence.trials.length; trialIndex += 1) {
    const outcome = getOutcome(sequence, trialIndex, stream);
    if (outcome) counts[COUNT_NAMES[outcome]] += 1;
  }
  return { stream, ...counts, score: getHitRatio(counts, 1) };
}

export function scoreSession(sequence: TrialSequence): SessionScore {
  const perStream = sequence.mode.streams.map((stream) => scoreStream(sequence, stream));
  return { perStream, overall: getLimitingStream(perStream).score };
}

/** The stream that sets the overall score. The first one wins a tie. */
export function getLimitingStream(perStream: readonly StreamScore[]): StreamScore {
  return perStream.reduce((lowest, other) => (other.score < lowest.score ? other : lowest));
}

export function getOverallPercent({ perStream }: Pick<SessionScore, 'perStream'>): number {
  return getStreamPercent(getLimitingStream(perStream));
}
