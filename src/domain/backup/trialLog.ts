import { createRange, getElement } from '../arrays';
import { getMode } from '../modes';
import type { Session, SessionRecord } from '../session';
import { getChannels, type Channel, type Stream } from '../streams';
import { buildTrials, getChannelValue, setResponse, type Stimuli, type Trial } from '../trials';

type Columns<Key extends string, Value> = Partial<Record<Key, readonly Value[]>>;

/** A session's trials as columns, which keeps a backup small and quick to parse. */
export interface TrialLog {
  /** One value per trial. */
  stimuli: Columns<Channel, number>;
  /** Ascending trial indexes. */
  targets: Columns<Stream, number>;
  /** One value per trial, null for no response. */
  responseMs: Columns<Stream, number | null>;
  /** One value per trial, in arithmetic modes only. */
  answers?: readonly (number | null)[];
}

function createColumns<Key extends string, Value>(
  keys: readonly Key[],
  getColumn: (key: Key) => Value[],
): Columns<Key, Value> {
  const columns: Columns<Key, Value> = {};
  for (const key of keys) columns[key] = getColumn(key);
  return columns;
}

export function getTargetIndexes(trials: readonly Trial[], stream: Stream): number[] {
  return trials.filter(({ targets }) => targets.includes(stream)).map(({ index }) => index);
}

export function encodeTrialLog({ session, trials }: SessionRecord): TrialLog {
  const { streams } = getMode(session.modeId);
  return {
    stimuli: createColumns(getChannels(streams), (channel) =>
      trials.map(({ stimuli }) => getChannelValue(stimuli, channel)),
    ),
    targets: createColumns(streams, (stream) => getTargetIndexes(trials, stream)),
    responseMs: createColumns(streams, (stream) =>
      trials.map(({ responseMs }) => responseMs[stream] ?? null),
    ),
    ...(streams.includes('arithmetic') && { answers: trials.map(({ answer }) => answer) }),
  };
}

/** Derives the targets from the stimuli, and ignores columns that the mode lacks. */
export function decodeTrialLog(
  session: Pick<Session, 'modeId' | 'n' | 'trials'>,
  trialLog: TrialLog,
): Trial[] {
  const mode = getMode(session.modeId);
  const channels = getChannels(mode.streams);
  const stimuliByTrial = createRange(session.trials).map((trialIndex) => {
    const stimuli: Stimuli = {};
    for (const channel of channels) stimuli[channel] = trialLog.stimuli[channel]?.[trialIndex];
    return stimuli;
  });
  const trials = buildTrials({ mode, n: session.n }, stimuliByTrial);
  for (const stream of mode.streams) {
    trialLog.responseMs[stream]?.forEach((elapsedMs, trialIndex) => {
      if (elapsedMs === null) return;
      trials[trialIndex] = setResponse(getElement(trials, trialIndex), stream, elapsedMs);
    });
  }
  if (!mode.streams.includes('arithmetic')) return trials;
  return trials.map((trial) => ({ ...trial, answer: trialLog.answers?.[trial.index] ?? null }));
}
