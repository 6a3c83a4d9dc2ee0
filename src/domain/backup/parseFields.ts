import * as v from 'valibot';

import { BackupError, type BackupProblem, type RecordLocation } from './backupError';

function getProblem(issue: v.BaseIssue<unknown>, location?: RecordLocation): BackupProblem {
  const [key, nestedKey] = issue.path?.map((pathItem) => String(pathItem.key)) ?? [];
  if (key === undefined) {
    return location ? { kind: 'invalidRecord', location } : { kind: 'otherFormat' };
  }
  const field = key === 'settings' ? (nestedKey ?? key) : key;
  if (location && issue.type === 'check') {
    if (field === 'modeId') return { kind: 'unknownMode', location };
    if (field === 'soundSetId') return { kind: 'unknownSoundSet', location };
  }
  return { kind: issue.input === undefined ? 'missingField' : 'invalidField', field, location };
}

/** Throws a BackupError that names the first field of `input` that `schema` rejects. */
export function parseFields<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  location?: RecordLocation,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new BackupError(getProblem(result.issues[0], location));
  return result.output;
}
