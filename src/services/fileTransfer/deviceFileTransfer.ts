import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile, FileTransfer, PickedFile } from './fileTransfer';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

function createExportFile(fileName: string, mimeType: string): ExportFile {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  return {
    // On iOS a handle reports a full disk as an error, where `File.write` raises an NSException.
    appendBytes(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    share: () => shareAsync(file.uri, { mimeType }),
    delete: () => file.delete(),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // Some providers label JSON as application/octet-stream, so a narrower type would hide backups.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    delete: () => file.delete(),
  };
}

export function createDeviceFileTransfer(): FileTransfer {
  return {
    createExportFile,
    pickFile,
    async deleteCachedFiles() {
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
