import { selectSessionKeys, selectSessionRecords } from '@/data/backupQueries';
import type { Database } from '@/data/database';
import { selectProfiles } from '@/data/profileRepository';
import type { ExportFormat } from '@/domain/backup/exportFormat';
import { getLocalDate } from '@/domain/localDate';
import type { ExportFile, FileTransfer } from '@/services/fileTransfer/fileTransfer';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

import { processInBatches, type ProgressListener } from './processInBatches';

export class ExportTooLargeError extends Error {
  constructor(maxByteCount: number) {
    super(`The export exceeds maxByteCount ${maxByteCount}`);
  }
}

interface ExportRequest {
  format: ExportFormat;
  /** Null exports every profile. */
  profileId: string | null;
  timeMs: number;
  onProgress?: ProgressListener;
}

function createTextWriter(file: ExportFile, maxByteCount: number): (text: string) => void {
  let byteCount = 0;
  return (text) => {
    const bytes = new TextEncoder().encode(text);
    byteCount += bytes.length;
    if (byteCount > maxByteCount) throw new ExportTooLargeError(maxByteCount);
    if (bytes.length > 0) file.appendBytes(bytes);
  };
}

async function writeContents(
  sql: SqlExecutor,
  file: ExportFile,
  { format, profileId, timeMs, onProgress }: ExportRequest,
): Promise<void> {
  const writeText = createTextWriter(file, format.maxByteCount);
  const profiles = (await selectProfiles(sql)).filter(
    ({ id }) => profileId === null || id === profileId,
  );
  writeText(format.formatHeader(profiles, new Date(timeMs).toISOString()));
  await processInBatches(
    await selectSessionKeys(sql, profileId),
    async (sessionKeys, startIndex) => {
      const records = await selectSessionRecords(sql, sessionKeys);
      const texts = records.map((record) => format.formatSession(record, profiles));
      writeText((startIndex > 0 ? format.separator : '') + texts.join(format.separator));
    },
    onProgress,
  );
  writeText(format.footer);
}

/**
 * Resolves to a complete file, or deletes it and rejects. It is one database task, so no write
 * falls between two batches and no other export touches the file.
 */
export function writeExport(
  database: Database,
  fileTransfer: Pick<FileTransfer, 'createExportFile'>,
  request: ExportRequest,
): Promise<ExportFile> {
  const { extension, mimeType } = request.format;
  const fileName = `backspan-${getLocalDate(request.timeMs)}.${extension}`;
  return database.runQuery(async (sql) => {
    const file = fileTransfer.createExportFile(fileName, mimeType);
    try {
      await writeContents(sql, file, request);
      return file;
    } catch (error) {
      file.delete();
      throw error;
    }
  });
}
