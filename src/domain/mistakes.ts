import { applyOperator } from './arithmetic';
import { getElement } from './arrays';
import { getOutcome } from './scoring';
import type { Stream } from './streams';
import {
  getChannelValue,
  getReferenceIndex,
  isMatch,
  type Stimuli,
  type Trial,
  type TrialSequence,
} from './trials';

export const MISTAKE_TYPES = ['miss', 'falseAlarm', 'wrongAnswer', 'blankAnswer'] as const;

export type MistakeType = (typeof MISTAKE_TYPES)[number];

export interface Mistake {
  type: MistakeType;
  stream: Stream;
  trialIndex: number;
  referenceIndex: number;
  /** A trial next to the reference for which the response would have been correct. */
  lureIndex: number | null;
}

function getMistakeType(sequence: TrialSequence, trial: Trial, stream: Stream): MistakeType | null {
  const outcome = getOutcome(sequence, trial.index, stream);
  if (outcome !== 'miss' && outcome !== 'falseAlarm') return null;
  if (stream !== 'arithmetic') return outcome;
  return trial.answer === null ? 'blankAnswer' : 'wrongAnswer';
}

/** Whether `trial` has a response that would be a hit if it were compared with `reference`. */
function isHitAgainst(trial: Trial, stream: Stream, reference: Stimuli): boolean {
  const { stimuli, responses, answer } = trial;
  if (stream !== 'arithmetic') {
    return responses.includes(stream) && isMatch(stream, stimuli, reference);
  }
  const result = applyOperator(
    getChannelValue(reference, 'number'),
    getChannelValue(stimuli, 'operator'),
    getChannelValue(stimuli, 'number'),
  );
  return answer === result;
}

/** Null for a correct or unscored trial. */
export function getMistake(sequence: TrialSequence, trial: Trial, stream: Stream): Mistake | null {
  const type = getMistakeType(sequence, trial, stream);
  const referenceIndex = getReferenceIndex(sequence, trial.index);
  if (type === null || referenceIndex === null) return null;
  // When both neighbors fit, the more recent one is the likelier cause.
  const lureIndex = [referenceIndex + 1, referenceIndex - 1]
    .filter((index) => index >= 0 && index < trial.index)
    .find((index) => isHitAgainst(trial, stream, getElement(sequence.trials, index).stimuli));
  return { type, stream, trialIndex: trial.index, referenceIndex, lureIndex: lureIndex ?? null };
}

/** In trial order, then stream order. */
export function findMistakes(sequence: TrialSequence): Mistake[] {
  return sequence.trials.flatMap((trial) =>
    sequence.mode.streams.flatMap((stream) => getMistake(sequence, trial, stream) ?? []),
  );
}
