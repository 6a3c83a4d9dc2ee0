import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { ProgressListener } from './processInBatches';

export type Stage = 'export' | 'validate' | 'merge';

export interface Activity {
  stage: Stage;
  percent: number;
}

export class TaskCancelledError extends Error {}

/** A merge is one transaction that the user has confirmed, so it always runs to its end. */
export function isCancellable(stage: Stage): boolean {
  return stage !== 'merge';
}

interface BackupTask {
  activity: Activity | null;
  /** Shows the progress of `task`. Rejects with TaskCancelledError after `cancelTask`. */
  runTask<Result>(
    stage: Stage,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
  cancelTask(): void;
}

/** Leaving the screen cancels too, so that no share sheet or preview opens over another screen. */
export function useBackupTask(): BackupTask {
  const [activity, setActivity] = useState<Activity | null>(null);
  const isCancelledRef = useRef(false);
  const cancelTask = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

  async function runTask<Result>(
    stage: Stage,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    isCancelledRef.current = false;
    setActivity({ stage, percent: 0 });
    try {
      return await task((progress) => {
        if (isCancelledRef.current && isCancellable(stage)) throw new TaskCancelledError();
        setActivity({ stage, percent: Math.floor(progress * 100) });
      });
    } finally {
      setActivity(null);
    }
  }

  return { activity, runTask, cancelTask };
}
