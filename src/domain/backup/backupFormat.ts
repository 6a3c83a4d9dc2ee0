import type { Profile } from '../profile';
import type { Session } from '../session';
import type { TrialLog } from './trialLog';

export const BACKUP_FORMAT_NAME = 'backspan-backup';

export const BACKUP_SCHEMA_VERSION = 1;

/** Import holds the whole file in memory, so the size is checked before reading. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface BackupSession extends Session {
  trialLog: TrialLog;
}

/** The validated contents of a backup file. docs/data.md describes the format. */
export interface Backup {
  exportedAt: string;
  profiles: readonly Profile[];
  sessions: readonly BackupSession[];
}
