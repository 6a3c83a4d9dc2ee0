import type { Mode } from '@/domain/modes';
import type { SessionPlan } from '@/domain/sessionMachine';
import { getChannelSoundSet } from '@/domain/soundSets';
import type { Trial } from '@/domain/trials';
import type { Clip } from '@/services/sound/soundPlayer';

const SOUND_CHANNELS = ['audio', 'audio2'] as const;

export function hasSound(mode: Mode): boolean {
  return SOUND_CHANNELS.some((channel) => mode.streams.includes(channel));
}

export function getTrialClips({ stimuli }: Trial, soundSetId: string): Clip[] {
  return SOUND_CHANNELS.flatMap((channel) => {
    const clipIndex = stimuli[channel];
    if (clipIndex === undefined) return [];
    return { soundSetId: getChannelSoundSet(channel, soundSetId).id, clipIndex };
  });
}

/** The clips that the trials play, each once. */
export function getSessionClips({ trials, settings }: SessionPlan): Clip[] {
  const clips = trials.flatMap((trial) => getTrialClips(trial, settings.soundSetId));
  return [...new Map(clips.map((clip) => [JSON.stringify(clip), clip])).values()];
}
