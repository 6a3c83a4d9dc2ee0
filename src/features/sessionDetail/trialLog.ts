import { getElement } from '@/domain/arrays';
import { getMistake } from '@/domain/mistakes';
import type { ModeSettings } from '@/domain/modeSettings';
import { getOutcome, type Outcome } from '@/domain/scoring';
import { getCurrentChannel, type Stream } from '@/domain/streams';
import {
  getChannelValue,
  getReferenceIndex,
  type Trial,
  type TrialSequence,
} from '@/domain/trials';
import { explainMistake } from '@/i18n/mistakeExplanation';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';
import { formatEquation, getStimulusName } from '@/i18n/stimulusDescription';
import { getStreamName } from '@/i18n/streamStrings';

/** One stream of one trial. */
export interface LogCell {
  stream: Stream;
  streamName: string;
  /** The channel value that the stream reads in this trial. */
  value: number;
  stimulusText: string;
  outcome: Outcome | null;
  reactionTime: string | null;
  /** Null unless the outcome is a mistake. */
  explanation: string | null;
}

function describeStimulus(
  sequence: TrialSequence,
  settings: ModeSettings,
  { index, stimuli, answer }: Trial,
  stream: Stream,
): Pick<LogCell, 'value' | 'stimulusText'> {
  if (stream !== 'arithmetic') {
    const value = getChannelValue(stimuli, getCurrentChannel(stream));
    return { value, stimulusText: getStimulusName(stream, value, settings) };
  }
  const value = getChannelValue(stimuli, 'number');
  const referenceIndex = getReferenceIndex(sequence, index);
  if (referenceIndex === null) return { value, stimulusText: String(value) };
  const reference = getElement(sequence.trials, referenceIndex).stimuli;
  return { value, stimulusText: formatEquation(reference, stimuli, answer) };
}

export function buildLogCells(
  sequence: TrialSequence,
  settings: ModeSettings,
  trial: Trial,
): LogCell[] {
  return sequence.mode.streams.map((stream) => {
    const mistake = getMistake(sequence, trial, stream);
    const responseMs = trial.responseMs[stream];
    return {
      stream,
      streamName: getStreamName(stream, sequence.mode),
      ...describeStimulus(sequence, settings, trial, stream),
      outcome: getOutcome(sequence, trial.index, stream),
      reactionTime: responseMs === undefined ? null : sessionDetailStrings.milliseconds(responseMs),
      explanation: mistake && explainMistake(sequence, settings, mistake),
    };
  });
}

/** "Trial 7. Position: Top left, correct pass. Sound: R, miss, R was 3 back, at trial 4" */
export function getLogRowLabel(trialIndex: number, cells: readonly LogCell[]): string {
  const { trial, outcomeLabels, unscored } = sessionDetailStrings;
  const cellLabels = cells.map(
    ({ streamName, stimulusText, outcome, reactionTime, explanation }) => {
      const parts = [
        stimulusText,
        outcome ? outcomeLabels[outcome] : unscored,
        reactionTime,
        explanation,
      ];
      return `${streamName}: ${parts.filter(Boolean).join(', ')}`;
    },
  );
  return [trial(trialIndex), ...cellLabels].join('. ');
}
