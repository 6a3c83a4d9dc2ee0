import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SqlTask } from '@/data/database';

import { useAppStores } from './contexts';

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'success'; data: Data };

/**
 * Runs `task` when it changes and after each commit, so memoise it with `useCallback`. The previous
 * data stays until the new data arrives. A covered screen waits until it has the focus again, which
 * keeps database work out of a running session.
 */
export function useQuery<Data>(task: SqlTask<Data>): Query<Data> {
  const { database, dataStore } = useAppStores();
  const revision = useStore(dataStore, (state) => state.revision);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attemptCount + 1);
    database.runQuery(task).then(
      (data) => isCurrent && setQuery({ status: 'success', data }),
      () => isCurrent && setQuery({ status: 'error', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [database, task, revision, isFocused, attemptCount]);

  return query;
}
