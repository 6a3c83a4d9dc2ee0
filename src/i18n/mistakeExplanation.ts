import { getElement } from '@/domain/arrays';
import type { Mistake } from '@/domain/mistakes';
import type { ModeSettings } from '@/domain/modeSettings';
import { getReferenceChannel, type MatchStream } from '@/domain/streams';
import { getChannelValue, getExpectedAnswer, type TrialSequence } from '@/domain/trials';

import { formatEquation, getStimulusName } from './stimulusDescription';

/** A cross-modal mode has the same labels on two channels, so the verb names the channel. */
function getVerb({ mode }: TrialSequence, stream: MatchStream): string {
  if (!mode.streams.includes('symbol')) return 'was';
  const channel = getReferenceChannel(stream);
  if (channel === 'symbol') return 'was seen';
  return channel === 'audio' ? 'was heard' : 'was';
}

/** "R was 2 back", for the value that the mistake's stream reads at `earlierIndex`. */
function describeEarlierTrial(
  sequence: TrialSequence,
  settings: ModeSettings,
  { stream, trialIndex }: Mistake,
  earlierIndex: number,
): string {
  const { stimuli } = getElement(sequence.trials, earlierIndex);
  const distance = `${trialIndex - earlierIndex} back`;
  if (stream === 'arithmetic') return `${getChannelValue(stimuli, 'number')} was ${distance}`;
  const value = getChannelValue(stimuli, getReferenceChannel(stream));
  return `${getStimulusName(stream, value, settings)} ${getVerb(sequence, stream)} ${distance}`;
}

/** Distances come from the reference trial and not from `n`, because they vary in crab modes. */
export function explainMistake(
  sequence: TrialSequence,
  settings: ModeSettings,
  mistake: Mistake,
): string {
  const { type, stream, trialIndex, referenceIndex, lureIndex } = mistake;
  const earlierTrial = describeEarlierTrial(
    sequence,
    settings,
    mistake,
    lureIndex ?? referenceIndex,
  );
  const cause =
    lureIndex === null ? earlierTrial : `${earlierTrial}, not ${trialIndex - referenceIndex}`;
  if (stream === 'arithmetic') {
    const equation = formatEquation(
      getElement(sequence.trials, referenceIndex).stimuli,
      getElement(sequence.trials, trialIndex).stimuli,
      getExpectedAnswer(sequence, trialIndex),
    );
    return `${cause}. Correct: ${equation}`;
  }
  if (type === 'miss') return `${cause}, at trial ${referenceIndex + 1}`;
  return lureIndex === null ? `${cause}, so no match` : cause;
}
