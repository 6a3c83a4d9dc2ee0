import { millisecondsInHour } from 'date-fns/constants';

import { adaptLevel } from '../adaptation';
import { LIMITS } from '../limits';
import { getTrialCount } from '../modeSettings';
import { scoreSession, type SessionScore } from '../scoring';
import { BackupError, type RecordLocation, type RecordProblemKind } from './backupError';
import type { BackupSession } from './backupFormat';
import { sessionSchema, type SessionFields } from './backupSchemas';
import { parseFields } from './parseFields';
import type { TrialLog } from './trialLog';
import { parseTrialLog } from './trialLogChecks';

/** The westernmost and easternmost time zones, and UTC for the date between them. */
const UTC_OFFSET_HOURS = [0, -12, 14];

/** Some JSON tools write fewer digits than a double has. */
const SCORE_TOLERANCE = 1e-6;

/** Whether `localDate` was the date somewhere at `startedAt`. A date such as 30 February never is. */
function isLocalDatePossible({ startedAt, localDate }: SessionFields): boolean {
  const startTimeMs = Date.parse(startedAt);
  return UTC_OFFSET_HOURS.some((offsetHours) =>
    new Date(startTimeMs + offsetHours * millisecondsInHour).toISOString().startsWith(localDate),
  );
}

function isSameScore(left: number, right: number): boolean {
  return Math.abs(left - right) <= SCORE_TOLERANCE;
}

function hasScore(session: SessionFields, expectedScore: SessionScore): boolean {
  return (
    isSameScore(session.overall, expectedScore.overall) &&
    session.perStream.length === expectedScore.perStream.length &&
    expectedScore.perStream.every((expected) =>
      session.perStream.some(
        (actual) =>
          actual.stream === expected.stream &&
          actual.hits === expected.hits &&
          actual.misses === expected.misses &&
          actual.falseAlarms === expected.falseAlarms &&
          actual.correctRejections === expected.correctRejections &&
          isSameScore(actual.score, expected.score),
      ),
    )
  );
}

/** No change is always possible, since a session does not record `adaptive` or `failStreak`. */
function isLevelChangePossible({ n, levelChange }: SessionFields, overall: number): boolean {
  const profile = { adaptive: true, currentN: n, failStreak: LIMITS.failStreak.max };
  return levelChange === 0 || levelChange === adaptLevel(profile, overall).levelChange;
}

/** Validates the session at `index` against the rules that recorded it. Throws a BackupError. */
export function parseBackupSession(
  input: unknown,
  index: number,
  profileIds: ReadonlySet<string>,
): BackupSession {
  const location: RecordLocation = { recordType: 'session', index };
  const createError = (kind: RecordProblemKind): Error => new BackupError({ kind, location });

  const session = parseFields(sessionSchema, input, location);
  if (!profileIds.has(session.profileId)) throw createError('missingProfile');
  if (!isLocalDatePossible(session)) throw createError('dateMismatch');
  if (session.trials !== getTrialCount(session.settings, session.n)) {
    throw createError('trialCountMismatch');
  }
  const sequence = parseTrialLog(session);
  if (!sequence) throw createError('trialLogMismatch');
  const score = scoreSession(sequence);
  if (!hasScore(session, score)) throw createError('scoreMismatch');
  if (!isLevelChangePossible(session, score.overall)) throw createError('levelChangeMismatch');
  return { ...session, ...score, trialLog: session.trialLog as TrialLog };
}
