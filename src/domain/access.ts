import { CLASSIC_MODE_ID, getMode } from './modes';
import { DEFAULT_MODE_SETTINGS } from './modeSettings';
import type { Profile } from './profile';
import { getSoundSet } from './soundSets';

export const MAX_PROFILE_COUNT = 10;

export type Feature =
  | { kind: 'mode'; modeId: string }
  | { kind: 'soundSet'; soundSetId: string }
  | { kind: 'gridSize'; gridSize: number }
  | { kind: 'additionalProfile' }
  | { kind: 'backup' };

/** The one decision on what premium covers. */
export function canAccess(feature: Feature, isPremium: boolean): boolean {
  if (isPremium) return true;
  switch (feature.kind) {
    case 'mode':
      return !getMode(feature.modeId).premium;
    case 'soundSet':
      return !getSoundSet(feature.soundSetId).premium;
    case 'gridSize':
      return feature.gridSize === DEFAULT_MODE_SETTINGS.gridSize;
    case 'additionalProfile':
    case 'backup':
      return false;
  }
}

/** Replaces a locked mode, grid size and sound set with the free ones. Keeps `currentN`. */
export function restrictProfile(profile: Profile, isPremium: boolean): Profile {
  const { modeId, settings } = profile;
  const { gridSize, soundSetId } = settings;
  return {
    ...profile,
    modeId: canAccess({ kind: 'mode', modeId }, isPremium) ? modeId : CLASSIC_MODE_ID,
    settings: {
      ...settings,
      gridSize: canAccess({ kind: 'gridSize', gridSize }, isPremium)
        ? gridSize
        : DEFAULT_MODE_SETTINGS.gridSize,
      soundSetId: canAccess({ kind: 'soundSet', soundSetId }, isPremium)
        ? soundSetId
        : DEFAULT_MODE_SETTINGS.soundSetId,
    },
  };
}
