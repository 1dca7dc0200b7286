export type FileSource = 'document' | 'library' | 'camera';

export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
  /** A browser's own handle on it. */
  blob?: Blob;
}

export interface FilePicker {
  sources: readonly FileSource[];
  /** Null when the user backs out. */
  pick: (source: FileSource) => Promise<PickedFile | null>;
}

export interface UploadOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** The copies of one user's files on this device, by name. */
export interface FileShelf {
  /** An address that the viewers can show, or null if there is no copy. */
  find: (name: string) => Promise<string | null>;
  /** Keeps the whole file or nothing. */
  download: (name: string, fileUrl: string) => Promise<void>;
  names: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
  wipe: () => Promise<void>;
}
