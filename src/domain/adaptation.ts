import { LIMITS } from './limits';
import type { Profile } from './profile';

export const RAISE_THRESHOLD = 0.8;
const LOW_SCORE_THRESHOLD = 0.5;

export const RAISE_PERCENT = RAISE_THRESHOLD * 100;
export const LOW_SCORE_PERCENT = LOW_SCORE_THRESHOLD * 100;

/** This many low scores in a row lower the level. */
export const LOW_SCORE_LIMIT = LIMITS.failStreak.max + 1;

export type LevelChange = -1 | 0 | 1;

export type AdaptationReason =
  | 'adaptationOff'
  | 'raised'
  | 'atMaximum'
  | 'belowRaiseThreshold'
  | 'lowScore'
  | 'lowered'
  | 'atMinimum';

export interface Adaptation {
  reason: AdaptationReason;
  levelChange: LevelChange;
  currentN: number;
  failStreak: number;
}

export function adaptLevel(
  { adaptive, currentN, failStreak }: Pick<Profile, 'adaptive' | 'currentN' | 'failStreak'>,
  overall: number,
): Adaptation {
  const unchanged = { levelChange: 0, currentN, failStreak: 0 } as const;
  if (!adaptive) return { ...unchanged, reason: 'adaptationOff', failStreak };
  if (overall >= RAISE_THRESHOLD) {
    if (currentN === LIMITS.n.max) return { ...unchanged, reason: 'atMaximum' };
    return { reason: 'raised', levelChange: 1, currentN: currentN + 1, failStreak: 0 };
  }
  if (overall >= LOW_SCORE_THRESHOLD) return { ...unchanged, reason: 'belowRaiseThreshold' };
  if (failStreak + 1 < LOW_SCORE_LIMIT) {
    return { ...unchanged, reason: 'lowScore', failStreak: failStreak + 1 };
  }
  if (currentN === LIMITS.n.min) return { ...unchanged, reason: 'atMinimum' };
  return { reason: 'lowered', levelChange: -1, currentN: currentN - 1, failStreak: 0 };
}
