import * as v from 'valibot';

import { BackupError } from './backupError';
import { BACKUP_FORMAT_NAME, BACKUP_SCHEMA_VERSION, type Backup } from './backupFormat';
import { envelopeSchema, profileSchema } from './backupSchemas';
import { parseFields } from './parseFields';

const formatSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  schemaVersion: v.optional(v.unknown()),
});

interface BackupEnvelope extends Omit<Backup, 'sessions'> {
  /** Left to `parseBackupSession`, so that the caller can validate a long history in batches. */
  sessions: readonly unknown[];
}

/** Strips a BOM. Without `fatal`, another encoding would silently garble profile names. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ kind: text.trim() === '' ? 'empty' : 'notJson' });
  }
}

function assertSupportedFormat(json: unknown): void {
  if (!v.is(formatSchema, json)) throw new BackupError({ kind: 'otherFormat' });
  const { schemaVersion } = json;
  if (schemaVersion === BACKUP_SCHEMA_VERSION) return;
  const isNewer = typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION;
  throw new BackupError({ kind: isNewer ? 'newerVersion' : 'unknownVersion' });
}

/** Validates everything but the sessions. Throws a BackupError. */
export function parseBackupFile(bytes: Uint8Array): BackupEnvelope {
  const json = parseJson(decodeText(bytes));
  assertSupportedFormat(json);
  const envelope = parseFields(envelopeSchema, json);
  const profiles = envelope.profiles.map((profile, index) =>
    parseFields(profileSchema, profile, { recordType: 'profile', index }),
  );
  return { ...envelope, profiles };
}
