import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Preferences } from '@/domain/preferences';
import {
  createSessionState,
  getCurrentTrial,
  getTickDelayMs,
  isPlaying,
  reduceSession,
  type SessionAction,
  type SessionPlan,
  type SessionState,
  type Timestamp,
} from '@/domain/sessionMachine';
import type { Services } from '@/services/services';
import type { ClipBank } from '@/services/sound/soundPlayer';

import { getHapticPattern } from './feedback';
import { getSessionClips, getTrialClips } from './sessionClips';

export type Dispatch = (action: SessionAction) => void;

export interface SessionRunner {
  store: StoreApi<SessionState>;
  /** Adds the current time to `action` and applies it. */
  dispatch: Dispatch;
  /** Returns the function that cancels the timer and releases the clips. */
  start: () => () => void;
}

export type RunnerPreferences = Pick<Preferences, 'volume' | 'hapticsEnabled' | 'feedbackEnabled'>;

/** Drives `reduceSession`, and owns a session's one timer, its clips and its haptics. */
export function createSessionRunner(
  plan: SessionPlan,
  services: Pick<Services, 'clock' | 'haptics' | 'lifecycle' | 'soundPlayer'>,
  preferences: RunnerPreferences,
): SessionRunner {
  const { clock, haptics, lifecycle, soundPlayer } = services;
  const store = createStore(() => createSessionState(plan));
  let isStarted = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  /** Its identity tells the current load from one that a pause has cancelled. */
  let clipLoad: { clipBank?: ClipBank } | null = null;

  function getTimestamp(): Timestamp {
    return { monotonicMs: clock.getMonotonicTimeMs(), wallMs: clock.getWallTimeMs() };
  }

  function scheduleTick(): void {
    clearTimeout(timeout);
    const delayMs = getTickDelayMs(store.getState(), getTimestamp());
    if (delayMs === null) return;
    timeout = setTimeout(() => dispatch({ type: 'tick' }), Math.max(0, Math.ceil(delayMs)));
  }

  function loadClips(): void {
    const load: { clipBank?: ClipBank } = {};
    clipLoad = load;
    function reportFailure(): void {
      if (clipLoad === load) dispatch({ type: 'pause', reason: 'soundFailure' });
    }
    soundPlayer.loadClips(getSessionClips(plan), reportFailure).then((clipBank) => {
      if (clipLoad !== load) return clipBank.release();
      load.clipBank = clipBank;
      // The countdown is longer than any clip.
      clipBank.warmUp();
      dispatch({ type: 'clipsLoaded' });
    }, reportFailure);
  }

  /** A player that survives a trip to the background resumes its clip by itself. */
  function releaseClips(): void {
    clipLoad?.clipBank?.release();
    clipLoad = null;
  }

  function playClips(state: SessionState): void {
    for (const clip of getTrialClips(getCurrentTrial(state), plan.settings.soundSetId)) {
      clipLoad?.clipBank?.play(clip, preferences.volume);
    }
  }

  function playHaptic(state: SessionState, action: SessionAction): void {
    const pattern = getHapticPattern(state, action, preferences.feedbackEnabled);
    if (pattern && preferences.hapticsEnabled) haptics.playPattern(pattern);
  }

  function dispatch(action: SessionAction): void {
    if (!isStarted) return;
    const previousState = store.getState();
    const state = reduceSession(previousState, { ...action, ...getTimestamp() });
    store.setState(state, true);
    // Also when nothing changed: a timer can fire just before its deadline.
    scheduleTick();
    if (state === previousState) return;
    if (state.phase.name === 'loading') loadClips();
    if (!isPlaying(state)) releaseClips();
    // React commits the stimulus after this task's code. Audio goes first, as its output is slower.
    if (state.presentationCount > previousState.presentationCount) playClips(state);
    playHaptic(state, action);
  }

  function applyActivity(isActive: boolean): void {
    dispatch(isActive ? { type: 'tick' } : { type: 'pause', reason: 'background' });
  }

  function start(): () => void {
    isStarted = true;
    const removeListener = lifecycle.addListener(applyActivity);
    loadClips();
    applyActivity(lifecycle.isActive());
    return () => {
      isStarted = false;
      removeListener();
      clearTimeout(timeout);
      releaseClips();
    };
  }

  return { store, dispatch, start };
}
