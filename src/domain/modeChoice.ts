import { clampToLimit, LIMITS } from './limits';
import { getMode, type Mode } from './modes';
import { getDisplayLimit, type ModeSettings } from './modeSettings';
import type { Profile } from './profile';

/** The level at which a profile left each mode that it has played, by mode id. */
export type LatestLevels = ReadonlyMap<string, number>;

/** The level at which `profile` plays `mode` once it is chosen. */
export function getStartingLevel(profile: Profile, mode: Mode, latestLevels: LatestLevels): number {
  if (mode.id === profile.modeId) return profile.currentN;
  return clampToLimit(latestLevels.get(mode.id) ?? mode.initialN, LIMITS.n);
}

/** A default interval follows the mode. A customized one stays. */
function adaptTiming({ modeId, settings }: Profile, mode: Mode): ModeSettings {
  if (settings.intervalMs !== getMode(modeId).defaultIntervalMs) return settings;
  const intervalMs = mode.defaultIntervalMs;
  const displayMs = clampToLimit(settings.displayMs, getDisplayLimit(intervalMs));
  return { ...settings, intervalMs, displayMs };
}

export function chooseMode(profile: Profile, mode: Mode, latestLevels: LatestLevels): Profile {
  if (mode.id === profile.modeId) return profile;
  return {
    ...profile,
    modeId: mode.id,
    currentN: getStartingLevel(profile, mode, latestLevels),
    failStreak: 0,
    settings: adaptTiming(profile, mode),
  };
}
