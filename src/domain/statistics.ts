import { getElement } from './arrays';
import { getOutcome, type StreamScore } from './scoring';
import type { Stream } from './streams';
import type { TrialSequence } from './trials';

/** Both counts give full precision for every rate that a session can have (|z| < 3). */
const SERIES_TERM_COUNT = 40;
const NEWTON_STEP_COUNT = 12;

function getNormalDensity(z: number): number {
  return Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
}

/** Φ(z) = 1/2 + φ(z) × (z + z³/3 + z⁵/(3 × 5) + …) */
function getNormalProbability(z: number): number {
  let sum = 0;
  let term = z;
  for (let termIndex = 0; termIndex < SERIES_TERM_COUNT; termIndex += 1) {
    sum += term;
    term *= (z * z) / (2 * termIndex + 3);
  }
  return 0.5 + getNormalDensity(z) * sum;
}

/** The inverse of Φ, by Newton's method, which never overshoots when it starts at 0. */
function getZScore(probability: number): number {
  let z = 0;
  for (let step = 0; step < NEWTON_STEP_COUNT; step += 1) {
    z += (probability - getNormalProbability(z)) / getNormalDensity(z);
  }
  return z;
}

/**
 * d′ with the log-linear correction, which keeps it finite at rates of 0 and 1. Null for
 * arithmetic, which has no non-targets.
 */
export function getSensitivity(score: Omit<StreamScore, 'score'>): number | null {
  const { stream, hits, misses, falseAlarms, correctRejections } = score;
  if (stream === 'arithmetic') return null;
  const hitRate = (hits + 0.5) / (hits + misses + 1);
  const falseAlarmRate = (falseAlarms + 0.5) / (falseAlarms + correctRejections + 1);
  return getZScore(hitRate) - getZScore(falseAlarmRate);
}

/** The median over hits, or null without one. */
export function getMedianReactionMs(sequence: TrialSequence, stream: Stream): number | null {
  const reactionTimes = sequence.trials
    .filter(({ index }) => getOutcome(sequence, index, stream) === 'hit')
    .flatMap(({ responseMs }) => responseMs[stream] ?? [])
    .sort((left, right) => left - right);
  if (reactionTimes.length === 0) return null;
  const middleIndex = (reactionTimes.length - 1) / 2;
  const lowerMs = getElement(reactionTimes, Math.floor(middleIndex));
  const upperMs = getElement(reactionTimes, Math.ceil(middleIndex));
  return (lowerMs + upperMs) / 2;
}
