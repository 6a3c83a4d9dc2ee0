import type { ExportFile, FileTransfer, PickedFile } from '@/services/fileTransfer/fileTransfer';

/** A download stands in for the share sheet. */
function createExportFile(fileName: string, mimeType: string): ExportFile {
  const parts: BlobPart[] = [];
  return {
    appendBytes: (bytes) => void parts.push(bytes),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    delete: () => void parts.splice(0),
  };
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    delete: () => undefined,
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file) : null);
    };
    input.click();
  });
}

export function createPreviewFileTransfer(): FileTransfer {
  return { createExportFile, pickFile, deleteCachedFiles: async () => undefined };
}
