import type { Clip } from '@/services/sound/soundPlayer';

export function createFakeSoundPlayer() {
  const errorListeners = new Set<(error: unknown) => void>();
  const player = {
    playbacks: [] as (Clip & { volume: number })[],
    /** Clips that are loaded and not yet released. */
    loadedClipCount: 0,
    warmUpCount: 0,
    shouldFailLoad: false,

    async loadClips(clips: readonly Clip[], onPlaybackError: (error: unknown) => void) {
      if (player.shouldFailLoad) throw new Error('Scripted load failure');
      player.loadedClipCount += clips.length;
      errorListeners.add(onPlaybackError);
      return {
        play(clip: Clip, volume: number) {
          player.playbacks.push({ ...clip, volume });
        },
        warmUp() {
          player.warmUpCount += 1;
        },
        release() {
          player.loadedClipCount -= clips.length;
          errorListeners.delete(onPlaybackError);
        },
      };
    },

    emitPlaybackError() {
      errorListeners.forEach((listener) => listener(new Error('Scripted playback failure')));
    },
  };
  return player;
}
