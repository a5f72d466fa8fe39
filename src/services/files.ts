/** The system can evict `temporary` files; `pictures` persist and are excluded from device backups. */
export type FileDirectory = 'temporary' | 'pictures';

export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

export interface StoredFile {
  name: string;
  uri: string;
  byteCount: number;
}

export interface DownloadProgress {
  /** Counts decompressed bytes when the response is compressed. */
  writtenBytes: number;
  totalBytes: number | null;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface FileService {
  /**
   * Replaces the file at `destination`. Rejects on a non-2xx status, a broken connection or an
   * abort, and then leaves no partial file. It has no timeout of its own.
   */
  download(url: string, destination: FileLocation, options: DownloadOptions): Promise<StoredFile>;
  /** Writes `text` as UTF-8, replacing the file at `destination`. */
  writeText(destination: FileLocation, text: string): Promise<StoredFile>;
  readText(uri: string): Promise<string>;
  listFiles(directory: FileDirectory): Promise<StoredFile[]>;
  /** Resolves when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Opens the system document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<StoredFile | null>;
}
