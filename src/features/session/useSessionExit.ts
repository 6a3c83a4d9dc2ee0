import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { useScreenNavigation } from '@/components/useScreenNavigation';
import { getPlannedDurationMs } from '@/domain/modeSettings';
import type { Profile } from '@/domain/profile';
import { createSessionResult } from '@/domain/session';
import { hasEnded, type SessionState } from '@/domain/sessionMachine';
import { sessionStrings } from '@/i18n/sessionStrings';
import { useAppStores } from '@/state/contexts';

import type { Dispatch } from './sessionRunner';

/**
 * Leaves the screen when the session ends, and turns a back action into the quit dialog until then.
 * Returns the function that opens that dialog.
 */
export function useSessionExit(
  profile: Profile,
  state: SessionState,
  dispatch: Dispatch,
): () => void {
  const { services, sessionStore } = useAppStores();
  const { replaceScreen, returnHome } = useScreenNavigation();
  const [startTimeMs] = useState(services.clock.getWallTimeMs);

  function requestQuit(): void {
    dispatch({ type: 'pause', reason: 'user' });
    void services.dialogs
      .requestConfirmation({ ...sessionStrings.quitDialog, isDestructive: true })
      .then((isConfirmed) => isConfirmed && dispatch({ type: 'quit' }));
  }
  usePreventRemove(!hasEnded(state), requestQuit);

  const leaveScreen = useEffectEvent(() => {
    const { saveResult, showDiscardNotice } = sessionStore.getState();
    if (state.phase.name === 'discarded') showDiscardNotice();
    if (state.phase.name !== 'finished') return returnHome();
    // Onsets are absolute and pauses do not count, so the duration is the planned one.
    const durationMs = getPlannedDurationMs(profile.settings, profile.currentN);
    const id = services.createId();
    void saveResult(
      createSessionResult({ id, profile, trials: state.trials, startTimeMs, durationMs }),
    );
    replaceScreen('/results');
  });
  // A link can open another screen over a paused session, and only a focused screen navigates.
  const shouldLeave = useIsFocused() && hasEnded(state);
  useEffect(() => {
    if (shouldLeave) leaveScreen();
  }, [shouldLeave]);

  return requestQuit;
}
