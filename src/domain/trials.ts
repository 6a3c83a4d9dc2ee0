import { applyOperator } from './arithmetic';
import { getElement } from './arrays';
import type { Mode } from './modes';
import {
  getCurrentChannel,
  getReferenceChannel,
  STREAMS,
  type Channel,
  type Stream,
} from './streams';

/** The value of each of a mode's channels in one trial. */
export type Stimuli = Partial<Record<Channel, number>>;

export interface Trial {
  index: number;
  stimuli: Stimuli;
  targets: readonly Stream[];
  responses: readonly Stream[];
  /** Time from onset to each response, without pauses. For arithmetic, to the last edit. */
  responseMs: Partial<Record<Stream, number>>;
  /** The arithmetic entry at the deadline. */
  answer: number | null;
}

/** What decides which trials are compared. */
export interface ComparisonRule {
  mode: Mode;
  n: number;
}

export interface TrialSequence extends ComparisonRule {
  trials: readonly Trial[];
}

/** Null for the first `n` trials, which are unscored. Crab modes mirror the previous block. */
export function getReferenceIndex({ mode, n }: ComparisonRule, trialIndex: number): number | null {
  if (trialIndex < n) return null;
  return mode.crab ? trialIndex - (2 * (trialIndex % n) + 1) : trialIndex - n;
}

export function getChannelValue(stimuli: Stimuli, channel: Channel): number {
  const value = stimuli[channel];
  if (value === undefined) throw new RangeError(`stimuli has no value for channel "${channel}"`);
  return value;
}

/** Whether `current` is a target of `stream`. Every scored arithmetic trial is one. */
export function isMatch(stream: Stream, current: Stimuli, reference: Stimuli): boolean {
  return (
    stream === 'arithmetic' ||
    current[getCurrentChannel(stream)] === reference[getReferenceChannel(stream)]
  );
}

/** Trials without responses. Their targets follow from the stimuli alone. */
export function buildTrials(rule: ComparisonRule, stimuliByTrial: readonly Stimuli[]): Trial[] {
  return stimuliByTrial.map((stimuli, index) => {
    const referenceIndex = getReferenceIndex(rule, index);
    const targets =
      referenceIndex === null
        ? []
        : rule.mode.streams.filter((stream) =>
            isMatch(stream, stimuli, getElement(stimuliByTrial, referenceIndex)),
          );
    return { index, stimuli, targets, responses: [], responseMs: {}, answer: null };
  });
}

/** Sets or, with a null `elapsedMs`, clears a response. Keeps `responses` in stream order. */
export function setResponse(trial: Trial, stream: Stream, elapsedMs: number | null): Trial {
  const { [stream]: _previousMs, ...otherResponseMs } = trial.responseMs;
  const responseMs: Trial['responseMs'] =
    elapsedMs === null ? otherResponseMs : { ...otherResponseMs, [stream]: elapsedMs };
  return { ...trial, responseMs, responses: STREAMS.filter((name) => name in responseMs) };
}

/** The correct arithmetic entry, or null for an unscored trial. */
export function getExpectedAnswer(sequence: TrialSequence, trialIndex: number): number | null {
  const referenceIndex = getReferenceIndex(sequence, trialIndex);
  if (referenceIndex === null) return null;
  const { stimuli } = getElement(sequence.trials, trialIndex);
  return applyOperator(
    getChannelValue(getElement(sequence.trials, referenceIndex).stimuli, 'number'),
    getChannelValue(stimuli, 'operator'),
    getChannelValue(stimuli, 'number'),
  );
}
