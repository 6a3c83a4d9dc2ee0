/** A file in the app's cache, written in parts. */
export interface ExportFile {
  /** Throws when the disk is full. */
  appendBytes(bytes: Uint8Array<ArrayBuffer>): void;
  /** Opens the share sheet. Resolves alike whether the user saves the file or dismisses the sheet. */
  share(): Promise<void>;
  delete(): void;
}

/** The app's own copy of a file that the user chose. */
export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy, never the user's file. */
  delete(): void;
}

export interface FileTransfer {
  /** Deletes the previous export, which stays until now because its receiver may read it late. */
  createExportFile(fileName: string, mimeType: string): ExportFile;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every export and every copy of a picked file. */
  deleteCachedFiles(): Promise<void>;
}
