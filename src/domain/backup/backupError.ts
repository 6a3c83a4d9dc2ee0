/** The profile or session that a problem is in. `index` is zero-based. */
export interface RecordLocation {
  recordType: 'profile' | 'session';
  index: number;
}

export type FileProblemKind =
  'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'otherFormat' | 'newerVersion' | 'unknownVersion';

export type RecordProblemKind =
  | 'invalidRecord'
  | 'unknownMode'
  | 'unknownSoundSet'
  | 'missingProfile'
  | 'dateMismatch'
  | 'trialCountMismatch'
  | 'trialLogMismatch'
  | 'scoreMismatch'
  | 'levelChangeMismatch';

export type BackupProblem =
  | { kind: FileProblemKind }
  | { kind: RecordProblemKind; location: RecordLocation }
  | { kind: 'missingField' | 'invalidField'; field: string; location?: RecordLocation };

/** A file that import rejects. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid backup file: ${JSON.stringify(problem)}`);
  }
}
