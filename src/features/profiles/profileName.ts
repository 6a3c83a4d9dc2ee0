import * as v from 'valibot';

import {
  isNameTaken,
  profileNameSchema,
  type Profile,
  type ProfileNameError,
} from '@/domain/profile';

type NameResult =
  { isValid: true; name: string } | { isValid: false; error: ProfileNameError | 'taken' };

/** `otherProfiles` excludes the profile being renamed, which may change only its case. */
export function parseProfileName(text: string, otherProfiles: readonly Profile[]): NameResult {
  const result = v.safeParse(profileNameSchema, text);
  if (!result.success) {
    return { isValid: false, error: result.issues[0].message as ProfileNameError };
  }
  if (isNameTaken(result.output, otherProfiles)) return { isValid: false, error: 'taken' };
  return { isValid: true, name: result.output };
}
