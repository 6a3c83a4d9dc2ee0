import { useRef, useState } from 'react';

import type { Preferences } from '@/domain/preferences';
import { commonStrings } from '@/i18n/commonStrings';

import { useAppStores } from './contexts';

function useShowSaveError(): () => void {
  const { toastStore } = useAppStores();
  return () =>
    toastStore.getState().showToast({ message: commonStrings.saveFailed, tone: 'danger' });
}

interface WriteAction {
  isWriting: boolean;
  /** Ignores a call while one is running, such as a double tap. A failure shows a toast. */
  runWrite: (write: () => Promise<unknown>) => void;
}

export function useWriteAction(): WriteAction {
  const showSaveError = useShowSaveError();
  // Two taps can arrive before a render, so the guard cannot rely on state.
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  function runWrite(write: () => Promise<unknown>): void {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setIsWriting(true);
    write()
      .catch(showSaveError)
      .finally(() => {
        isWritingRef.current = false;
        setIsWriting(false);
      });
  }

  return { isWriting, runWrite };
}

/** Applies and saves preferences. A failure shows a toast. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferencesStore } = useAppStores();
  const showSaveError = useShowSaveError();
  return (changes) => {
    preferencesStore.getState().updatePreferences(changes).catch(showSaveError);
  };
}
