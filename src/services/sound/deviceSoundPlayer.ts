import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SOUND_ASSETS } from '@/content/soundAssets';
import { getElement } from '@/domain/arrays';

import type { Clip, SoundPlayer } from './soundPlayer';

function getClipKey({ soundSetId, clipIndex }: Clip): string {
  return `${soundSetId}/${clipIndex}`;
}

function createClipPlayer({ soundSetId, clipIndex }: Clip): AudioPlayer {
  const asset = getElement(SOUND_ASSETS[soundSetId] ?? [], clipIndex);
  // Otherwise iOS deactivates the audio session after each clip, which delays the next one.
  return createAudioPlayer(asset, { keepAudioSessionActive: true });
}

export function createDeviceSoundPlayer(): SoundPlayer {
  return {
    async loadClips(clips, onPlaybackError) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      });
      const players = new Map(clips.map((clip) => [getClipKey(clip), createClipPlayer(clip)]));
      players.forEach((player) =>
        player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
          if (!didJustFinish) return;
          player.pause();
          player.seekTo(0).catch(onPlaybackError);
        }),
      );
      return {
        play(clip, volume) {
          const player = players.get(getClipKey(clip));
          if (!player) throw new RangeError(`clip ${getClipKey(clip)} is not loaded`);
          player.volume = volume;
          player.play();
        },
        release() {
          players.forEach((player) => {
            player.remove();
            player.release();
          });
          players.clear();
        },
      };
    },
  };
}
