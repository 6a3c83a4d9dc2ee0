export type FileTransfer = Record<string, never>;
