import { createSeededId, createSeededRandom } from '@dev/seededRandom';
import { simulateResponses } from '@dev/simulatedResponses';

import { generateTrials } from '@/domain/generation/generateTrials';
import { getMode } from '@/domain/modes';
import { getPlannedDurationMs, type ModeSettings } from '@/domain/modeSettings';
import { createProfile, type Profile } from '@/domain/profile';
import { createSessionResult } from '@/domain/session';

/** Monday 11 January 2027, noon, in the local time zone. */
export const NOW_MS = new Date(2027, 0, 11, 12).getTime();

export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_PROFILE_ID = '00000000-0000-4000-8000-000000000002';

const random = createSeededRandom(1003);

/** A local time `dayCount` days before the day of `NOW_MS`. */
export function getTimeDaysAgo(dayCount: number, hour = 9, minute = 0) {
  return new Date(2027, 0, 11 - dayCount, hour, minute).getTime();
}

type ProfileOverrides = Partial<Omit<Profile, 'settings'>> & { settings?: Partial<ModeSettings> };

export function buildProfile({ settings, ...overrides }: ProfileOverrides = {}): Profile {
  const profile = createProfile({
    id: PROFILE_ID,
    name: 'Me',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  return { ...profile, ...overrides, settings: { ...profile.settings, ...settings } };
}

/** A session that `profile` played at its mode and level. An `errorRate` of 0 scores 100%. */
export function buildSessionResult({
  profile = buildProfile(),
  startTimeMs = getTimeDaysAgo(0),
  errorRate = 0,
} = {}) {
  const { currentN: n, settings } = profile;
  const mode = getMode(profile.modeId);
  const sequence = { mode, n, trials: generateTrials(mode, n, settings, random) };
  return createSessionResult({
    id: createSeededId(random),
    profile,
    trials: simulateResponses(sequence, errorRate, random),
    startTimeMs,
    durationMs: getPlannedDurationMs(settings, n),
  });
}
