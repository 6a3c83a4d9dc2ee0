import { useEffect, useState } from 'react';

import { getElement } from '@/domain/arrays';
import { commonStrings } from '@/i18n/commonStrings';
import type { Clip, ClipBank } from '@/services/sound/soundPlayer';

import { useAppStores } from './contexts';

/** Longer than the sound in any clip. */
const CLIP_SPACING_MS = 1100;

interface PreviewRequest {
  clips: readonly Clip[];
  volume: number;
}

interface SoundPreview {
  /** The set that is playing, or null. */
  playingSoundSetId: string | null;
  /** Stops any running preview, then plays `clips` in order. */
  playClips: (clips: readonly Clip[], volume: number) => void;
  stopPreview: () => void;
}

/** Plays sample clips outside a session. Their players exist only while they play. */
export function useSoundPreview(): SoundPreview {
  const { services, toastStore } = useAppStores();
  const [request, setRequest] = useState<PreviewRequest | null>(null);

  useEffect(() => {
    if (!request) return undefined;
    const { clips, volume } = request;
    let isCancelled = false;
    let clipBank: ClipBank | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function reportFailure(): void {
      if (isCancelled) return;
      toastStore.getState().showToast({ message: commonStrings.soundFailed, tone: 'danger' });
      setRequest(null);
    }
    function playFrom(index: number): void {
      if (index === clips.length) return setRequest(null);
      clipBank?.play(getElement(clips, index), volume);
      timeout = setTimeout(() => playFrom(index + 1), CLIP_SPACING_MS);
    }
    services.soundPlayer.loadClips(clips, reportFailure).then((loadedBank) => {
      if (isCancelled) return loadedBank.release();
      clipBank = loadedBank;
      playFrom(0);
    }, reportFailure);
    const removeListener = services.lifecycle.addListener(() => setRequest(null));

    return () => {
      isCancelled = true;
      removeListener();
      clearTimeout(timeout);
      clipBank?.release();
    };
  }, [request, services, toastStore]);

  return {
    playingSoundSetId: request?.clips[0]?.soundSetId ?? null,
    playClips: (clips, volume) => setRequest({ clips, volume }),
    stopPreview: () => setRequest(null),
  };
}
