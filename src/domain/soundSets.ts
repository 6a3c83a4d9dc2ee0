import soundSetCatalogue from '@/content/soundSets.json';

export interface SoundSet {
  id: string;
  name: string;
  description: string;
  spoken: boolean;
  premium: boolean;
  /** File names in `assets/sounds/<id>/`, by channel value. */
  clips: readonly string[];
  /** The text that stands for each clip on a tile and in the trial log. */
  labels: readonly string[];
}

export const SOUND_SETS: readonly SoundSet[] = soundSetCatalogue;

export const DEFAULT_SOUND_SET_ID = 'letters';

export function isSoundSetId(soundSetId: string): boolean {
  return SOUND_SETS.some(({ id }) => id === soundSetId);
}

export function getSoundSet(soundSetId: string): SoundSet {
  const soundSet = SOUND_SETS.find(({ id }) => id === soundSetId);
  if (!soundSet) throw new RangeError(`soundSetId "${soundSetId}" is not in soundSets.json`);
  return soundSet;
}

/**
 * The set behind a channel, given the profile's `soundSetId`. `audio2` pairs a voice with an
 * instrument, so that two simultaneous clips are separable on one speaker.
 */
export function getChannelSoundSet(
  channel: 'audio' | 'audio2' | 'symbol',
  soundSetId: string,
): SoundSet {
  const soundSet = getSoundSet(soundSetId);
  if (channel !== 'audio2') return soundSet;
  return getSoundSet(soundSet.spoken ? 'piano' : DEFAULT_SOUND_SET_ID);
}
