/**
 * Files in a private directory that is excluded from backups.
 *
 * Every `path` is relative to that directory, and missing parent directories are created. Persist
 * paths, never URIs: iOS moves the directory when the app is updated.
 */
export interface FileStorageService {
  /** Copies the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, content: ArrayBuffer): Promise<void>;
  readFile(path: string): Promise<ArrayBuffer>;
  /** Returns a URI for `Image` or the share sheet, or null if `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Returns the paths of the files in `directoryPath`, least recently written first. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}
