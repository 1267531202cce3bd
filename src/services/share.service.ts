export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
