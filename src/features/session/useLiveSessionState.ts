import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { SessionState } from '@/domain/sessionMachine';

export const RunnerStoreContext = createContext<StoreApi<SessionState> | null>(null);

/**
 * Reads the runner's store synchronously, while the `state` prop follows it in a transition. Each
 * caller can render inside an onset, so use it only for what the onset must show.
 */
export function useLiveSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  const store = use(RunnerStoreContext);
  if (!store) throw new Error('useLiveSessionState has no RunnerStoreContext provider');
  return useStore(store, selectValue);
}
