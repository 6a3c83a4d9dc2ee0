import { BACKUP_FORMAT_NAME, BACKUP_SCHEMA_VERSION, MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import type { ExportFormat } from './exportFormat';
import { encodeTrialLog } from './trialLog';

/** Closes the `sessions` array and the document. */
const FOOTER = ']}';

/** The backup file. Its size limit is import's, so that every export can be imported. */
export const JSON_FORMAT: ExportFormat = {
  extension: 'json',
  mimeType: 'application/json',
  maxByteCount: MAX_BACKUP_BYTE_COUNT,
  formatHeader: (profiles, exportedAt) =>
    JSON.stringify({
      format: BACKUP_FORMAT_NAME,
      schemaVersion: BACKUP_SCHEMA_VERSION,
      exportedAt,
      profiles,
      sessions: [],
    }).slice(0, -FOOTER.length),
  formatSession: (record) =>
    JSON.stringify({ ...record.session, trialLog: encodeTrialLog(record) }),
  separator: ',',
  footer: FOOTER,
};
