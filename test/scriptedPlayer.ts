import { OPERATORS } from '@/domain/arithmetic';
import { CLASSIC_MODE_ID, getMode } from '@/domain/modes';
import { DEFAULT_SOUND_SET_ID, getChannelSoundSet } from '@/domain/soundSets';
import { OBJECT_CHANNELS, type MatchStream, type Stream } from '@/domain/streams';
import { buildTrials, getExpectedAnswer, type Stimuli } from '@/domain/trials';
import { STREAM_KEYS } from '@/features/session/shortcuts';
import { stimulusStrings } from '@/i18n/stimulusStrings';
import { getStreamName } from '@/i18n/streamStrings';
import type { Clip } from '@/services/sound/soundPlayer';

export const TILE_LABEL = /^Tile( \d)?: /;
export const OPERATOR_LABEL = /^Operator: /;

/** Shorter than the shortest display time. */
export const REACTION_MS = 250;

export interface PlayOptions {
  modeId?: string;
  /** Read from the screen's heading unless given. */
  n?: number;
  soundSetId?: string;
  /** The share of each stream's targets to respond to, rounded down. 1 unless given. */
  accuracy?: Partial<Record<Stream, number>>;
  input?: 'touch' | 'keyboard';
}

/** What a person sees and hears in one trial. */
export interface Observation {
  tileLabels: string[];
  operatorLabel?: string;
  clips: Clip[];
}

/** One control to press: its accessible name and its hardware key. */
export interface Press {
  label: string;
  code: string;
}

function findValue(names: readonly string[], details: string[]) {
  return names.findIndex((name) => details.includes(name));
}

/** Values only need to be equal when they look or sound the same, so a cell is its two digits. */
function readStimuli({ tileLabels, operatorLabel, clips }: Observation, soundSetId: string) {
  const stimuli: Stimuli = {};
  tileLabels.forEach((label, objectIndex) => {
    const details = label.replace(TILE_LABEL, '').split(', ');
    const { position, color, image } = OBJECT_CHANNELS[objectIndex];
    stimuli[position] = Number(/row (\d), column (\d)/.exec(label)?.slice(1).join(''));
    stimuli[color] = findValue(stimulusStrings.colors, details);
    stimuli[image] = findValue(stimulusStrings.images, details);
    stimuli.shape = findValue(stimulusStrings.shapes, details);
    stimuli.symbol = findValue(getChannelSoundSet('symbol', soundSetId).labels, details);
    stimuli.number = Number(details.at(-1));
  });
  stimuli.operator = OPERATORS.findIndex((operator) => operatorLabel?.endsWith(operator));
  for (const clip of clips) {
    stimuli[clip.soundSetId === soundSetId ? 'audio' : 'audio2'] = clip.clipIndex;
  }
  return stimuli;
}

function getAnswerPresses(answer: number | null): Press[] {
  return [...String(answer)].map((character) =>
    character === '-'
      ? { label: 'Minus', code: 'Minus' }
      : { label: character, code: `Digit${character}` },
  );
}

/** Returns a function that takes each trial's observation in turn and gives the presses to make. */
export function createScriptedPlayer({
  modeId = CLASSIC_MODE_ID,
  n,
  soundSetId = DEFAULT_SOUND_SET_ID,
  accuracy = {},
}: PlayOptions & { n: number }) {
  const rule = { mode: getMode(modeId), n };
  const history: Stimuli[] = [];

  function getMatchPress(stream: MatchStream): Press {
    return { label: getStreamName(stream, rule.mode), code: `Key${STREAM_KEYS[stream]}` };
  }

  return function choosePresses(observation: Observation): Press[] {
    history.push(readStimuli(observation, soundSetId));
    const trials = buildTrials(rule, history);
    const { index, targets } = trials[trials.length - 1];
    return targets.flatMap((stream) => {
      const targetCount = trials.filter((trial) => trial.targets.includes(stream)).length;
      const share = accuracy[stream] ?? 1;
      if (Math.floor(share * targetCount) === Math.floor(share * (targetCount - 1))) return [];
      if (stream !== 'arithmetic') return getMatchPress(stream);
      return getAnswerPresses(getExpectedAnswer({ ...rule, trials }, index));
    });
  };
}
