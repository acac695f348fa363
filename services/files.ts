export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Files under one root. Every path is relative, because iOS moves the app's directories on each update. */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is missing; so does `removeDirectory`. */
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  listFiles(directoryPath: string): Promise<StoredFile[]>;
}

export interface SharedFile {
  bytes: Uint8Array;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
