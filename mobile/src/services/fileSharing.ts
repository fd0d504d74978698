export interface SharedFile {
  /** Includes the extension, from which iOS derives the type. */
  fileName: string;
  mimeType: string;
  /** UTF-8 text, or a temporary file that the service takes over. */
  content: string | { uri: string };
}

export interface FileSharingService {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` keeps briefly for the receiving app to read. */
  deleteSharedFiles(): Promise<void>;
}
