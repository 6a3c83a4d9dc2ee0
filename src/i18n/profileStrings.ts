import { LIMITS } from '@/domain/limits';

import { formatCount } from './format';

export const profileStrings = {
  title: 'Profiles',
  active: 'Active',
  /** Wraps as a whole. */
  sessionCount: (count: number) =>
    (count === 0 ? 'No sessions yet' : formatCount(count, 'session')).replaceAll(' ', '\u00a0'),
  usage: (count: number, maxCount: number) => `${count} of ${maxCount} profiles`,
  limitReached: (maxCount: number) =>
    `${maxCount} of ${maxCount} profiles. Delete one to add another.`,
  freeLimit: (maxCount: number) =>
    `Premium allows up to ${maxCount} profiles, each with its own level and history.`,
  lockedTitle: 'Other profiles need Premium',
  lockedMessage: 'Their levels and history are kept.',
  seePremium: 'See Premium',
  newProfile: 'New profile',
  newProfileHint: 'It gets its own level and history.',
  create: 'Create',
  editProfile: 'Edit profile',
  edit: (name: string) => `Edit ${name}`,
  name: 'Name',
  nameLength: (length: number, maxLength: number) => `${length}/${maxLength}`,
  nameErrors: {
    empty: 'Enter a name.',
    tooLong: `Use ${LIMITS.profileNameLength.max} characters or fewer.`,
    unprintable: 'Remove tabs, line breaks and other hidden characters.',
    taken: 'Another profile already has this name.',
  },
  discardTitle: 'Discard this name?',
  discardMessage: 'What you typed hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  deleteProfile: 'Delete profile',
  lastProfileHint: 'Your only profile can’t be deleted.',
  deleteTitle: (name: string) => `Delete “${name}”?`,
  deleteMessage: (sessionCount: number) =>
    sessionCount === 0
      ? 'It has no sessions. This can’t be undone.'
      : `Its ${formatCount(sessionCount, 'session')} will be deleted too. This can’t be undone.`,
  deleteFailed: 'Couldn’t delete this profile. Nothing was changed. Try again.',
} as const;
