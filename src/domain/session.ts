import { adaptLevel, type Adaptation, type LevelChange } from './adaptation';
import { getLocalDate, type LocalDate } from './localDate';
import { getMode } from './modes';
import type { ModeSettings } from './modeSettings';
import type { Profile } from './profile';
import { scoreSession, type SessionScore } from './scoring';
import type { Trial, TrialSequence } from './trials';

export interface Session extends SessionScore {
  id: string;
  profileId: string;
  modeId: string;
  n: number;
  /** The trial count. */
  trials: number;
  startedAt: string;
  /** The device's calendar date at `startedAt`. Travel and daylight saving do not change it. */
  localDate: LocalDate;
  durationMs: number;
  settings: ModeSettings;
  levelChange: LevelChange;
  source: 'local' | 'imported';
}

export interface SessionRecord {
  session: Session;
  trials: readonly Trial[];
}

export interface SessionResult extends SessionRecord {
  adaptation: Adaptation;
}

export function getTrialSequence({ session, trials }: SessionRecord): TrialSequence {
  return { mode: getMode(session.modeId), n: session.n, trials };
}

interface FinishedRun {
  id: string;
  /** The profile as it was when the session started. */
  profile: Profile;
  trials: readonly Trial[];
  startTimeMs: number;
  durationMs: number;
}

/** Scores the trials and adapts the level. */
export function createSessionResult(run: FinishedRun): SessionResult {
  const { profile, trials } = run;
  const score = scoreSession({ mode: getMode(profile.modeId), n: profile.currentN, trials });
  const adaptation = adaptLevel(profile, score.overall);
  const session: Session = {
    id: run.id,
    profileId: profile.id,
    modeId: profile.modeId,
    n: profile.currentN,
    trials: trials.length,
    startedAt: new Date(run.startTimeMs).toISOString(),
    localDate: getLocalDate(run.startTimeMs),
    durationMs: run.durationMs,
    settings: profile.settings,
    ...score,
    levelChange: adaptation.levelChange,
    source: 'local',
  };
  return { session, trials, adaptation };
}
