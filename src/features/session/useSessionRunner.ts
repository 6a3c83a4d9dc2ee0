import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SessionPlan, SessionState } from '@/domain/sessionMachine';
import { useServices } from '@/state/contexts';

import { createSessionRunner, type Dispatch, type RunnerPreferences } from './sessionRunner';

/** Runs one session from mount to unmount. Both arguments are read once, at mount. */
export function useSessionRunner(
  createPlan: () => SessionPlan,
  preferences: RunnerPreferences,
): { state: SessionState; dispatch: Dispatch } {
  const services = useServices();
  const [runner] = useState(() => createSessionRunner(createPlan(), services, preferences));
  useEffect(() => runner.start(), [runner]);
  return { state: useStore(runner.store), dispatch: runner.dispatch };
}
