import { getChannelValues, isPositionChannel } from '../channelValues';
import { getMode } from '../modes';
import { getChannels } from '../streams';
import { getExpectedAnswer, type TrialSequence } from '../trials';
import type { SessionFields } from './backupSchemas';
import { decodeTrialLog, getTargetIndexes, type TrialLog } from './trialLog';

/** More digits than the keypad takes. */
const MAX_ANSWER = 999_999;

function isColumn(
  column: unknown,
  length: number,
  isValidValue: (value: unknown, index: number) => boolean,
): boolean {
  return Array.isArray(column) && column.length === length && column.every(isValidValue);
}

function isIntegerBetween(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

function hasValidStimuli({ modeId, trials, settings, trialLog }: SessionFields): boolean {
  return getChannels(getMode(modeId).streams).every((channel) => {
    const channelValues: unknown[] = getChannelValues(channel, settings.gridSize);
    return isColumn(trialLog.stimuli[channel], trials, (value) => channelValues.includes(value));
  });
}

/** The app records less than `intervalMs`. The format allows one more interval, for a late timer. */
function hasValidResponses({ modeId, n, trials, settings, trialLog }: SessionFields): boolean {
  const maxMs = 2 * settings.intervalMs;
  return getMode(modeId).streams.every((stream) =>
    isColumn(
      trialLog.responseMs[stream],
      trials,
      (value, index) => value === null || (index >= n && isIntegerBetween(value, 0, maxMs)),
    ),
  );
}

/** An answer needs a response time. The format allows the reverse, for a deleted entry. */
function hasValidAnswers({ modeId, trials, trialLog }: SessionFields): boolean {
  if (!getMode(modeId).streams.includes('arithmetic')) return true;
  const responseMs = trialLog.responseMs.arithmetic as unknown[];
  return isColumn(
    trialLog.answers,
    trials,
    (value, index) =>
      value === null ||
      (responseMs[index] !== null && isIntegerBetween(value, -MAX_ANSWER, MAX_ANSWER)),
  );
}

function hasMatchingTargets({ mode, trials }: TrialSequence, { trialLog }: SessionFields): boolean {
  return mode.streams.every((stream) => {
    const expectedIndexes = getTargetIndexes(trials, stream);
    return isColumn(
      trialLog.targets[stream],
      expectedIndexes.length,
      (value, index) => value === expectedIndexes[index],
    );
  });
}

function hasExactDivisions(sequence: TrialSequence): boolean {
  if (!sequence.mode.streams.includes('arithmetic')) return true;
  const scoredTrials = sequence.trials.slice(sequence.n);
  return scoredTrials.every(({ index }) => Number.isInteger(getExpectedAnswer(sequence, index)));
}

function hasDistinctCells({ mode, trials }: TrialSequence): boolean {
  if (mode.objects === 1) return true;
  const channels = getChannels(mode.streams).filter(isPositionChannel);
  return trials.every(
    ({ stimuli }) => new Set(channels.map((channel) => stimuli[channel])).size === channels.length,
  );
}

/** Null when the trial log does not fit the session's mode, grid size, `n` or trial count. */
export function parseTrialLog(session: SessionFields): TrialSequence | null {
  if (!(hasValidStimuli(session) && hasValidResponses(session) && hasValidAnswers(session))) {
    return null;
  }
  const sequence = {
    mode: getMode(session.modeId),
    n: session.n,
    trials: decodeTrialLog(session, session.trialLog as TrialLog),
  };
  const followsRules =
    hasMatchingTargets(sequence, session) &&
    hasExactDivisions(sequence) &&
    hasDistinctCells(sequence);
  return followsRules ? sequence : null;
}
