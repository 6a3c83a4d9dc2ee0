export interface Clip {
  soundSetId: string;
  clipIndex: number;
}

/** One preloaded player per clip. Android goes silent when too many exist, so release it. */
export interface ClipBank {
  /** Starts the clip at once, and never throws. `volume` is from 0 to 1. */
  play(clip: Clip, volume: number): void;
  /**
   * Plays every clip once at volume 0, and never throws. A first playback is slow: iOS activates
   * the audio session inside it, on the JavaScript thread. The clips are busy until they end.
   */
  warmUp(): void;
  release(): void;
}

export interface SoundPlayer {
  /**
   * Resolves when every clip is ready. On a load failure it releases its players and rejects.
   * `onPlaybackError` reports a clip that fails later.
   */
  loadClips(clips: readonly Clip[], onPlaybackError: (error: unknown) => void): Promise<ClipBank>;
}
