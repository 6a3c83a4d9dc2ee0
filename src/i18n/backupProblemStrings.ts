import type {
  BackupProblem,
  FileProblemKind,
  RecordLocation,
  RecordProblemKind,
} from '@/domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupFormat';

import { formatInteger } from './format';

const EXPORT_AGAIN = 'Export it again from Backspan.';
const CHOOSE_EXPORT = 'Choose a .json file exported from Backspan.';
const UPDATE_APP = 'Update the app, then try again.';

const FILE_PROBLEMS: Record<FileProblemKind, string> = {
  tooLarge: `It’s larger than ${MAX_BACKUP_MEGABYTES} MB. Export one profile at a time.`,
  empty: `It’s empty. ${EXPORT_AGAIN}`,
  notUtf8: `It isn’t saved as UTF-8 text. ${CHOOSE_EXPORT}`,
  notJson: `It’s damaged, cut short or not a JSON file. ${CHOOSE_EXPORT}`,
  otherFormat: `It isn’t a Backspan export. ${CHOOSE_EXPORT}`,
  newerVersion: `It comes from a newer version of Backspan. ${UPDATE_APP}`,
  unknownVersion: `Its format version is missing or unknown. ${EXPORT_AGAIN}`,
};

/** Each continues "Session 3 …" or "Profile 1 …". */
const RECORD_PROBLEMS: Record<RecordProblemKind, string> = {
  invalidRecord: `is damaged. ${EXPORT_AGAIN}`,
  unknownMode: `uses a mode that this version doesn’t have. ${UPDATE_APP}`,
  unknownSoundSet: `uses a sound set that this version doesn’t have. ${UPDATE_APP}`,
  missingProfile: `belongs to a profile that isn’t in the file. ${EXPORT_AGAIN}`,
  dateMismatch: `has a date that doesn’t match its start time. ${EXPORT_AGAIN}`,
  trialCountMismatch: `has a trial count that doesn’t match its settings. ${EXPORT_AGAIN}`,
  trialLogMismatch: `has a trial log that doesn’t fit its mode, grid or length. ${EXPORT_AGAIN}`,
  scoreMismatch: `has a score that doesn’t match its trials. ${EXPORT_AGAIN}`,
  levelChangeMismatch: `has a level change that doesn’t match its score. ${EXPORT_AGAIN}`,
};

/** By the field's key in the file. A key that is absent here is already the user's word. */
const FIELD_NAMES: Record<string, string> = {
  exportedAt: 'export time',
  profiles: 'list of profiles',
  sessions: 'list of sessions',
  id: 'ID',
  profileId: 'profile ID',
  modeId: 'mode',
  currentN: 'level',
  n: 'level',
  adaptive: 'adaptive setting',
  failStreak: 'count of low scores',
  createdAt: 'creation time',
  trials: 'trial count',
  startedAt: 'start time',
  localDate: 'date',
  durationMs: 'duration',
  settings: 'list of settings',
  gridSize: 'grid size',
  soundSetId: 'sound set',
  trialsBase: 'number of base trials',
  trialsPerN: 'number of trials per level',
  intervalMs: 'interval',
  displayMs: 'display time',
  matchRate: 'match rate',
  perStream: 'stream score',
  overall: 'score',
  levelChange: 'level change',
  trialLog: 'trial log',
};

function describeLocation(location: RecordLocation | undefined): string {
  if (!location) return 'The file';
  const recordName = location.recordType === 'profile' ? 'Profile' : 'Session';
  return `${recordName} ${formatInteger(location.index + 1)}`;
}

/** The line under "File not recognised.": the cause, and what to do. */
export function describeBackupProblem(problem: BackupProblem): string {
  if ('field' in problem) {
    const fault = problem.kind === 'missingField' ? 'has no' : 'has an invalid';
    const fieldName = FIELD_NAMES[problem.field] ?? problem.field;
    return `${describeLocation(problem.location)} ${fault} ${fieldName}. ${EXPORT_AGAIN}`;
  }
  if ('location' in problem) {
    return `${describeLocation(problem.location)} ${RECORD_PROBLEMS[problem.kind]}`;
  }
  return FILE_PROBLEMS[problem.kind];
}
