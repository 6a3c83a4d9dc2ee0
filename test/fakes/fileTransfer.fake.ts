import type { ExportFile, PickedFile } from '@/services/fileTransfer/fileTransfer';

interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

interface FileChoice {
  content: string | Uint8Array;
  name?: string;
  /** Defaults to the length of `content`. */
  byteCount?: number;
}

/** An in-memory cache directory, with a scripted picker and a record of what was shared. */
export function createFakeFileTransfer() {
  const cachedFileNames = new Set<string>();
  const sharedFiles: SharedFile[] = [];
  const readFileNames: string[] = [];
  let fileChoice: FileChoice | null = null;
  let shouldFailWrite = (_writeIndex: number) => false;

  return {
    cachedFileNames,
    sharedFiles,
    readFileNames,
    /** What the picker returns from now on. Null cancels it. */
    setFileChoice(choice: FileChoice | null) {
      fileChoice = choice;
    },
    /** Fails each write for which `predicate` is true. `writeIndex` counts within one file. */
    setWriteFailure(predicate: (writeIndex: number) => boolean) {
      shouldFailWrite = predicate;
    },

    createExportFile(name: string, mimeType: string): ExportFile {
      const parts: Uint8Array[] = [];
      cachedFileNames.add(name);
      return {
        appendBytes(bytes) {
          if (shouldFailWrite(parts.length)) {
            throw new Error(`Injected failure of write ${parts.length} to ${name}`);
          }
          parts.push(bytes);
        },
        share: async () =>
          void sharedFiles.push({ name, mimeType, text: Buffer.concat(parts).toString() }),
        delete: () => void cachedFileNames.delete(name),
      };
    },

    async pickFile(): Promise<PickedFile | null> {
      if (!fileChoice) return null;
      const { content, name = 'backup.json', byteCount } = fileChoice;
      const bytes = Uint8Array.from(Buffer.from(content));
      const copyName = `copy of ${name}`;
      cachedFileNames.add(copyName);
      return {
        name,
        byteCount: byteCount ?? bytes.length,
        async readBytes() {
          readFileNames.push(name);
          return bytes;
        },
        delete: () => void cachedFileNames.delete(copyName),
      };
    },

    deleteCachedFiles: async () => cachedFileNames.clear(),
  };
}
