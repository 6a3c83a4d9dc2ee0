import { BackupError } from '@/domain/backup/backupError';
import {
  MAX_BACKUP_BYTE_COUNT,
  type Backup,
  type BackupSession,
} from '@/domain/backup/backupFormat';
import { parseBackupFile } from '@/domain/backup/parseBackupFile';
import { parseBackupSession } from '@/domain/backup/parseBackupSession';
import type { PickedFile } from '@/services/fileTransfer/fileTransfer';

import { processInBatches, type ProgressListener } from './processInBatches';

/** A timer, since rendering and touches do not run between microtasks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readAndDeleteFile(file: PickedFile): Promise<Uint8Array> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError({ kind: 'tooLarge' });
    return await file.readBytes();
  } finally {
    file.delete();
  }
}

/** Validates the whole of `file`, and deletes the app's copy. Rejects with a BackupError. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  const envelope = parseBackupFile(await readAndDeleteFile(file));
  const profileIds = new Set(envelope.profiles.map(({ id }) => id));
  const sessions: BackupSession[] = [];
  await processInBatches(
    envelope.sessions,
    async (batch, startIndex) => {
      if (startIndex > 0) await yieldToEventLoop();
      for (const input of batch) {
        sessions.push(parseBackupSession(input, sessions.length, profileIds));
      }
    },
    onProgress,
  );
  return { ...envelope, sessions };
}
