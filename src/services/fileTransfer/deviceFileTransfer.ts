import type { FileTransfer } from './fileTransfer';

export function createDeviceFileTransfer(): FileTransfer {
  return {};
}
