import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import type { SessionPlan, SessionState } from '@/domain/sessionMachine';
import { useServices } from '@/state/contexts';

import { createSessionRunner, type Dispatch, type RunnerPreferences } from './sessionRunner';

interface SessionHandle {
  /** Follows `store` in a transition, so that rendering the screen never delays an onset. */
  state: SessionState;
  store: StoreApi<SessionState>;
  dispatch: Dispatch;
}

/** Runs one session from mount to unmount. Both arguments are read once, at mount. */
export function useSessionRunner(
  createPlan: () => SessionPlan,
  preferences: RunnerPreferences,
): SessionHandle {
  const services = useServices();
  const [{ store, dispatch, start }] = useState(() =>
    createSessionRunner(createPlan(), services, preferences),
  );
  const [state, setState] = useState(store.getState);
  useEffect(
    () => store.subscribe((nextState) => startTransition(() => setState(nextState))),
    [store],
  );
  useEffect(() => start(), [start]);
  return { state, store, dispatch };
}
