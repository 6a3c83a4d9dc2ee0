import { getElement } from '@/domain/arrays';
import { generateTrials } from '@/domain/generation/generateTrials';
import { LIMITS } from '@/domain/limits';
import { getMode, MODES } from '@/domain/modes';
import { getPlannedDurationMs } from '@/domain/modeSettings';
import { createProfile, DEFAULT_PROFILE_NAME, type Profile } from '@/domain/profile';
import { pickElement, type Random } from '@/domain/random';
import { createSessionResult, type SessionResult } from '@/domain/session';
import { SOUND_SETS } from '@/domain/soundSets';
import { millisecondsInDay } from 'date-fns/constants';

import { createSeededId, createSeededRandom } from './seededRandom';
import { simulateResponses } from './simulatedResponses';

export interface SimulationOptions {
  sessionCount: number;
  /** `mixed` is classic with some other modes. `all` cycles through every mode, N and grid size. */
  modes: 'classic' | 'mixed' | 'all';
  seed: number;
  /** The last session starts shortly before this time. */
  endTimeMs: number;
}

const SESSION_SPACING_MS = 120_000;
const MIXED_MODE_IDS = ['preset.crab-back', 'preset.arithmetic', 'position-color-image-audio'];

/** Ascending. A training day has 3 to 14 sessions, and about one day in six has none. */
function drawStartTimes({ sessionCount, endTimeMs }: SimulationOptions, random: Random): number[] {
  const startTimes: number[] = [];
  for (let daysAgo = 0; startTimes.length < sessionCount; daysAgo += 1) {
    if (daysAgo > 4 && random() < 1 / 6) continue;
    const dailyCount = daysAgo === 0 ? 3 : 3 + Math.floor(random() * 12);
    for (let index = 1; index <= dailyCount; index += 1) {
      startTimes.push(endTimeMs - daysAgo * millisecondsInDay - index * SESSION_SPACING_MS);
    }
  }
  return startTimes.slice(0, sessionCount).reverse();
}

function configureSession(
  profile: Profile,
  sessionIndex: number,
  modes: SimulationOptions['modes'],
  random: Random,
): Profile {
  if (modes === 'all') {
    const mode = getElement(MODES, sessionIndex % MODES.length);
    const settings = {
      ...profile.settings,
      gridSize: LIMITS.gridSize.min + (Math.floor(sessionIndex / LIMITS.n.max) % 3),
      soundSetId: pickElement(SOUND_SETS, random).id,
      intervalMs: mode.defaultIntervalMs,
    };
    return { ...profile, modeId: mode.id, currentN: 1 + (sessionIndex % LIMITS.n.max), settings };
  }
  if (modes === 'classic' || random() > 0.2) return profile;
  return { ...profile, modeId: pickElement(MIXED_MODE_IDS, random), currentN: 2, failStreak: 0 };
}

/** Rises with `n`, and falls as the trainee's ability grows with practice. */
function getErrorRate(n: number, sessionIndex: number): number {
  const ability = 1.6 + Math.log1p(sessionIndex / 25) * 0.8;
  return 0.02 + 0.6 / (1 + Math.exp(1.6 * (ability - n) + 0.8));
}

export interface SimulatedTrainee {
  /** The profile after the sessions that `sessions` has yielded so far. */
  getProfile(): Profile;
  /** Oldest first, and lazy, so that a long history need not fit in memory. */
  sessions: Iterable<SessionResult>;
}

/** Plays a history through the real generation, scoring and adaptation. */
export function createSimulatedTrainee(options: SimulationOptions): SimulatedTrainee {
  const random = createSeededRandom(options.seed);
  const startTimes = drawStartTimes(options, random);
  let profile = createProfile({
    id: createSeededId(random),
    name: DEFAULT_PROFILE_NAME,
    createdAt: new Date(startTimes[0] ?? options.endTimeMs).toISOString(),
  });

  function* playSessions(): Generator<SessionResult> {
    for (const [sessionIndex, startTimeMs] of startTimes.entries()) {
      const sessionProfile = configureSession(profile, sessionIndex, options.modes, random);
      const { currentN: n, settings } = sessionProfile;
      const mode = getMode(sessionProfile.modeId);
      const sequence = { mode, n, trials: generateTrials(mode, n, settings, random) };
      const result = createSessionResult({
        id: createSeededId(random),
        profile: sessionProfile,
        trials: simulateResponses(sequence, getErrorRate(n, sessionIndex), random),
        startTimeMs,
        durationMs: getPlannedDurationMs(settings, n),
      });
      const { currentN, failStreak } = result.adaptation;
      if (sessionProfile === profile) profile = { ...profile, currentN, failStreak };
      yield result;
    }
  }

  return { getProfile: () => profile, sessions: playSessions() };
}
