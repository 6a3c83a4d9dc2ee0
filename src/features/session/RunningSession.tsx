import type { ReactElement } from 'react';

import { generateTrials } from '@/domain/generation/generateTrials';
import { getMode } from '@/domain/modes';
import type { Profile } from '@/domain/profile';
import type { Random } from '@/domain/random';
import { isPlaying, type SessionPlan } from '@/domain/sessionMachine';
import { sessionStrings } from '@/i18n/sessionStrings';
import { useServices } from '@/state/contexts';
import { usePreferences } from '@/state/selectors';

import { SessionBoard } from './SessionBoard';
import { SessionHeader, TrialProgress } from './SessionHeader';
import { useSessionExit } from './useSessionExit';
import { useSessionRunner } from './useSessionRunner';

function createPlan({ modeId, currentN: n, settings }: Profile, random: Random): SessionPlan {
  const mode = getMode(modeId);
  return { mode, n, settings, trials: generateTrials(mode, n, settings, random) };
}

export function RunningSession({ profile }: { profile: Profile }): ReactElement {
  const { random } = useServices();
  const preferences = usePreferences();
  const { state, store, dispatch } = useSessionRunner(
    () => createPlan(profile, random),
    preferences,
  );
  const requestQuit = useSessionExit(profile, state, dispatch);
  const pauseSession = (): void => dispatch({ type: 'pause', reason: 'user' });
  const trialCount = state.trials.length;
  return (
    <>
      <SessionHeader
        n={state.n}
        caption={sessionStrings.trialPosition(state.trialIndex + 1, trialCount)}
        onQuit={requestQuit}
        onPause={isPlaying(state) ? pauseSession : undefined}
      />
      <TrialProgress
        doneCount={state.phase.name === 'finished' ? trialCount : state.trialIndex}
        trialCount={trialCount}
      />
      <SessionBoard
        state={state}
        store={store}
        dispatch={dispatch}
        isFeedbackEnabled={preferences.feedbackEnabled}
      />
    </>
  );
}
