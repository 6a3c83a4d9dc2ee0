import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SOUND_ASSETS } from '@/content/soundAssets';
import { getElement } from '@/domain/arrays';

import type { Clip, ClipBank, SoundPlayer } from './soundPlayer';

export const LOAD_TIMEOUT_MS = 10_000;

type ErrorListener = (error: unknown) => void;

function getClipKey({ soundSetId, clipIndex }: Clip): string {
  return `${soundSetId}/${clipIndex}`;
}

function createClipPlayer({ soundSetId, clipIndex }: Clip): AudioPlayer {
  const asset = getElement(SOUND_ASSETS[soundSetId] ?? [], clipIndex);
  // Otherwise iOS deactivates the audio session after each clip, which delays the next one.
  return createAudioPlayer(asset, { keepAudioSessionActive: true });
}

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    // Native code loads on another thread, and can finish before the listener exists.
    if (player.isLoaded) resolve();
  });
}

async function waitUntilAllLoaded(players: readonly AudioPlayer[]): Promise<void> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  await new Promise((resolve, reject) => {
    const error = new Error(`clips did not load within ${LOAD_TIMEOUT_MS} ms`);
    timeout = setTimeout(() => reject(error), LOAD_TIMEOUT_MS);
    Promise.all(players.map(waitUntilLoaded)).then(resolve, reject);
  }).finally(() => clearTimeout(timeout));
}

/** Rewinds after each playback, since `seekTo` is asynchronous and would delay an onset. */
function watchPlayback(player: AudioPlayer, onError: ErrorListener): void {
  player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (error) onError(new Error(error));
    if (!didJustFinish) return;
    // Android does not pause at the end, so a seek alone would replay the clip.
    player.pause();
    player.seekTo(0).catch(onError);
  });
}

function createClipBank(players: Map<string, AudioPlayer>, onError: ErrorListener): ClipBank {
  function playClip(clipKey: string, volume: number): void {
    try {
      const player = players.get(clipKey);
      if (!player) throw new RangeError(`clip ${clipKey} is not loaded`);
      player.volume = volume;
      player.play();
    } catch (error) {
      onError(error);
    }
  }

  return {
    play: (clip, volume) => playClip(getClipKey(clip), volume),
    warmUp: () => players.forEach((_player, clipKey) => playClip(clipKey, 0)),
    release() {
      players.forEach((player) => {
        player.removeAllListeners('playbackStatusUpdate');
        // `remove` only unregisters the player. `release` frees it.
        player.remove();
        player.release();
      });
      players.clear();
    },
  };
}

export function createDeviceSoundPlayer(): SoundPlayer {
  return {
    async loadClips(clips, onPlaybackError) {
      // An omitted field resets to a value that differs from its documented default.
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      });
      const players = new Map<string, AudioPlayer>();
      const clipBank = createClipBank(players, onPlaybackError);
      try {
        for (const clip of clips) {
          if (!players.has(getClipKey(clip))) players.set(getClipKey(clip), createClipPlayer(clip));
        }
        await waitUntilAllLoaded([...players.values()]);
      } catch (error) {
        clipBank.release();
        throw error;
      }
      players.forEach((player) => watchPlayback(player, onPlaybackError));
      return clipBank;
    },
  };
}
