import { appendFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '@/data/database';
import { JSON_FORMAT } from '@/domain/backup/jsonFormat';
import type { ProgressListener } from '@/features/backup/processInBatches';
import { writeExport } from '@/features/backup/writeExport';
import type { ExportFile, PickedFile } from '@/services/fileTransfer/fileTransfer';

/** Reads the file where it is, so there is no copy to delete. */
export function openPickedFile(filePath: string): PickedFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`"${filePath}" is not a file`);
  return {
    name: path.basename(filePath),
    byteCount: stats.size,
    readBytes: () => readFile(filePath),
    delete: () => undefined,
  };
}

/** Only `share` replaces `outputPath`, so a failed export leaves an existing file intact. */
function createExportFile(outputPath: string): ExportFile {
  const partialPath = `${outputPath}.partial`;
  writeFileSync(partialPath, '');
  return {
    appendBytes: (bytes) => appendFileSync(partialPath, bytes),
    share: async () => renameSync(partialPath, outputPath),
    delete: () => rmSync(partialPath),
  };
}

export function assertOutputPath(outputPath: string): void {
  const isDirectory = (candidatePath: string): boolean =>
    statSync(candidatePath, { throwIfNoEntry: false })?.isDirectory() ?? false;
  if (outputPath === '' || isDirectory(outputPath) || !isDirectory(path.dirname(outputPath))) {
    throw new Error(`--output must name a file in an existing directory, not "${outputPath}"`);
  }
}

/** Exports every profile with the app's own export. */
export async function exportToPath(
  database: Database,
  outputPath: string,
  timeMs: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const file = await writeExport(
    database,
    { createExportFile: () => createExportFile(outputPath) },
    { format: JSON_FORMAT, profileId: null, timeMs, onProgress },
  );
  await file.share();
}
