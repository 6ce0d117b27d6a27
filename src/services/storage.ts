export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Replaces the value atomically. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** Random access to one file. Ranges are in bytes, and `end` is exclusive. */
export interface FileReader {
  readonly byteCount: number;
  readBytes(start: number, end: number): Promise<Uint8Array>;
  readBase64(start: number, end: number): Promise<string>;
  close(): void;
}

export interface FileWriter {
  writeBytes(position: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. A `path` is relative to the document directory; a `cacheUri` is an absolute URI
 * from the camera, a picker or the thumbnail extractor. Writes create the parent directory, and
 * deleting a missing file succeeds.
 */
export interface FileStorage {
  /** Returns an absolute URI for players, images and the system; null if the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  /** Returns null if the file is missing. */
  getByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns the paths of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  openReader(path: string): Promise<FileReader>;
  /** Creates or truncates the file. */
  openWriter(path: string): Promise<FileWriter>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  moveFromCache(cacheUri: string, destinationPath: string): Promise<void>;
  deleteFromCache(cacheUri: string): Promise<void>;
  /** Deletes what the pickers and the thumbnail extractor left in the cache. Recordings stay. */
  clearCache(): Promise<void>;
}
