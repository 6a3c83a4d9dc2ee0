import { useState } from 'react';

import { useScreenNavigation } from '@/components/useScreenNavigation';
import { canAccess } from '@/domain/access';
import { BackupError } from '@/domain/backup/backupError';
import type { Backup } from '@/domain/backup/backupFormat';
import type { ExportFormat } from '@/domain/backup/exportFormat';
import type { ImportPlan } from '@/domain/backup/importPlan';
import { describeBackupProblem } from '@/i18n/backupProblemStrings';
import { backupStrings } from '@/i18n/backupStrings';
import { commitWithActiveProfile } from '@/state/activeProfile';
import { useAppStores, useServices } from '@/state/contexts';
import { useActiveProfile, useIsPremium } from '@/state/selectors';
import { useWriteAction } from '@/state/useWriteAction';

import { chooseActiveProfileId, mergeBackup, previewImport } from './mergeBackup';
import { readBackup } from './readBackup';
import { TaskCancelledError, useBackupTask, type Activity } from './useBackupTask';
import { ExportTooLargeError, writeExport } from './writeExport';

export interface ImportPreview {
  fileName: string;
  backup: Backup;
  plan: ImportPlan;
}

interface Failure {
  title: string;
  message: string;
}

export interface BackupActions {
  isLocked: boolean;
  activity: Activity | null;
  failure: Failure | null;
  preview: ImportPreview | null;
  /** An export of all data was too large, so each profile needs a file of its own. */
  isSplitRequired: boolean;
  /** A null `profileId` exports every profile. */
  startExport(format: ExportFormat, profileId: string | null): void;
  startImport(): void;
  startMerge(backup: Backup): void;
  cancelTask(): void;
  closePreview(): void;
  dismissFailure(): void;
}

function getImportFailure(error: unknown): Failure {
  if (!(error instanceof BackupError)) return backupStrings.readFailed;
  return { title: backupStrings.notRecognised, message: describeBackupProblem(error.problem) };
}

export function useBackupActions(): BackupActions {
  const { clock, fileTransfer } = useServices();
  const stores = useAppStores();
  const { database, dataStore, preferencesStore, toastStore } = stores;
  const { openScreen } = useScreenNavigation();
  const { runWrite } = useWriteAction();
  const { activity, runTask, cancelTask } = useBackupTask();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [isSplitRequired, setIsSplitRequired] = useState(false);
  const profile = useActiveProfile();
  const isLocked = !canAccess({ kind: 'backup' }, useIsPremium());

  /** Runs one action at a time. An error that `action` does not handle shows a toast. */
  function startAction(action: () => Promise<void>): void {
    setFailure(null);
    setPreview(null);
    if (isLocked) openScreen('/unlock');
    else runWrite(action);
  }

  async function exportAndShare(format: ExportFormat, profileId: string | null): Promise<void> {
    const timeMs = clock.getWallTimeMs();
    try {
      const file = await runTask('export', (onProgress) =>
        writeExport(database, fileTransfer, { format, profileId, timeMs, onProgress }),
      );
      // No success message: the share sheet does not report whether the user saved the file.
      await file.share();
    } catch (error) {
      if (error instanceof ExportTooLargeError) {
        const canSplit = profileId === null && dataStore.getState().profiles.length > 1;
        if (canSplit) setIsSplitRequired(true);
        setFailure(canSplit ? backupStrings.allDataTooLarge : backupStrings.profileTooLarge);
      } else if (!(error instanceof TaskCancelledError)) {
        setFailure(backupStrings.exportFailed);
      }
    }
  }

  async function pickAndPreview(): Promise<void> {
    try {
      const file = await fileTransfer.pickFile();
      if (!file) return;
      await runTask('validate', async (onProgress) => {
        const backup = await readBackup(file, onProgress);
        const plan = await database.runQuery((sql) => previewImport(sql, backup));
        setPreview({ fileName: file.name, backup, plan });
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) setFailure(getImportFailure(error));
    }
  }

  /** Reports with a toast, which also reaches a user who has left the screen. */
  async function mergeAndReport(backup: Backup): Promise<void> {
    const { newProfiles, newSessions } = await runTask('merge', (onProgress) =>
      commitWithActiveProfile(stores, async (sql) => {
        const plan = await mergeBackup(sql, backup, onProgress);
        // The user can leave the screen and switch profiles while the merge runs.
        const currentId = preferencesStore.getState().preferences.activeProfileId ?? profile.id;
        return { ...plan, activeProfileId: await chooseActiveProfileId(sql, currentId, plan) };
      }),
    );
    const message = backupStrings.merged(newProfiles.length, newSessions.length);
    toastStore.getState().showToast({ message, tone: 'success' });
  }

  return {
    isLocked,
    activity,
    failure,
    preview,
    isSplitRequired,
    startExport: (format, profileId) => startAction(() => exportAndShare(format, profileId)),
    startImport: () => startAction(pickAndPreview),
    startMerge: (backup) => startAction(() => mergeAndReport(backup)),
    cancelTask,
    closePreview: () => setPreview(null),
    dismissFailure: () => setFailure(null),
  };
}
