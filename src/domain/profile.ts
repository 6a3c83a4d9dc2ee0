import * as v from 'valibot';

import { LIMITS } from './limits';
import { CLASSIC_MODE_ID, getMode } from './modes';
import { DEFAULT_MODE_SETTINGS, type ModeSettings } from './modeSettings';

export interface Profile {
  id: string;
  name: string;
  modeId: string;
  currentN: number;
  adaptive: boolean;
  settings: ModeSettings;
  failStreak: number;
  createdAt: string;
}

export const DEFAULT_PROFILE_NAME = 'Me';

/** Counts code points, as SQLite's `length()` does in the table's constraint. */
function isWithinMaxLength(name: string): boolean {
  return [...name].length <= LIMITS.profileNameLength.max;
}

/** Control characters and lone surrogates do not survive display and storage. */
const PRINTABLE_TEXT = /^[^\p{Cc}\p{Cs}]*$/u;

export type ProfileNameError = 'empty' | 'tooLong' | 'unprintable';

export const profileNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  v.nonEmpty('empty' satisfies ProfileNameError),
  v.check(isWithinMaxLength, 'tooLong' satisfies ProfileNameError),
  v.regex(PRINTABLE_TEXT, 'unprintable' satisfies ProfileNameError),
);

/** Profile names are unique ignoring case. */
export function isNameTaken(name: string, profiles: readonly Pick<Profile, 'name'>[]): boolean {
  return profiles.some((profile) => profile.name.toLowerCase() === name.toLowerCase());
}

export function createProfile(identity: Pick<Profile, 'id' | 'name' | 'createdAt'>): Profile {
  return {
    id: identity.id,
    name: identity.name,
    modeId: CLASSIC_MODE_ID,
    currentN: getMode(CLASSIC_MODE_ID).initialN,
    adaptive: true,
    settings: DEFAULT_MODE_SETTINGS,
    failStreak: 0,
    createdAt: identity.createdAt,
  };
}

/** The first character of the name, for an avatar. */
export function getInitial({ name }: Pick<Profile, 'name'>): string {
  const [initial = ''] = name;
  return initial.toUpperCase();
}
