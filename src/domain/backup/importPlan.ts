import { MAX_PROFILE_COUNT } from '../access';
import { LIMITS } from '../limits';
import { isNameTaken, type Profile } from '../profile';
import type { Backup, BackupSession } from './backupFormat';

export interface LocalData {
  profiles: readonly Profile[];
  sessionIds: readonly string[];
}

interface Rename {
  from: string;
  to: string;
}

export interface ImportPlan {
  /** Under the names that they will have on this device. */
  newProfiles: readonly Profile[];
  renames: readonly Rename[];
  newSessions: readonly BackupSession[];
  /** Sessions whose id exists, or repeats within the file. */
  skippedSessionCount: number;
  localProfileCount: number;
  exceedsProfileLimit: boolean;
}

/** The first record for each id that is not in `existingIds`. */
function getNewRecords<Item extends { id: string }>(
  records: readonly Item[],
  existingIds: readonly string[],
): Item[] {
  const seenIds = new Set(existingIds);
  return records.filter(({ id }) => {
    const isNew = !seenIds.has(id);
    seenIds.add(id);
    return isNew;
  });
}

/** Appends the first free " (2)", " (3)"…, and shortens `name` to fit. */
function createUniqueName(name: string, profiles: readonly Profile[]): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const prefix = [...name].slice(0, LIMITS.profileNameLength.max - suffix.length).join('');
    const uniqueName = prefix.trimEnd() + suffix;
    if (!isNameTaken(uniqueName, profiles)) return uniqueName;
  }
}

function resolveNameConflicts(
  profiles: readonly Profile[],
  localProfiles: readonly Profile[],
): Pick<ImportPlan, 'newProfiles' | 'renames'> {
  const newProfiles: Profile[] = [];
  const renames: Rename[] = [];
  for (const profile of profiles) {
    const earlierProfiles = [...localProfiles, ...newProfiles];
    // A new name also avoids the file's other names, so that one conflict causes one rename.
    const name = isNameTaken(profile.name, earlierProfiles)
      ? createUniqueName(profile.name, [...earlierProfiles, ...profiles])
      : profile.name;
    if (name !== profile.name) renames.push({ from: profile.name, to: name });
    newProfiles.push({ ...profile, name });
  }
  return { newProfiles, renames };
}

/** What merging `backup` adds. Nothing local changes: a profile whose id exists only gains sessions. */
export function planImport(backup: Backup, local: LocalData): ImportPlan {
  const localProfileIds = local.profiles.map(({ id }) => id);
  const newProfiles = getNewRecords(backup.profiles, localProfileIds);
  const newSessions = getNewRecords(backup.sessions, local.sessionIds);
  const exceedsProfileLimit = local.profiles.length + newProfiles.length > MAX_PROFILE_COUNT;
  return {
    ...(exceedsProfileLimit
      ? { newProfiles, renames: [] }
      : resolveNameConflicts(newProfiles, local.profiles)),
    newSessions,
    skippedSessionCount: backup.sessions.length - newSessions.length,
    localProfileCount: local.profiles.length,
    exceedsProfileLimit,
  };
}
