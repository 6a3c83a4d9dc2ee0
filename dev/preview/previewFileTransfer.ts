import type { FileTransfer } from '@/services/fileTransfer/fileTransfer';

export function createPreviewFileTransfer(): FileTransfer {
  return {};
}
