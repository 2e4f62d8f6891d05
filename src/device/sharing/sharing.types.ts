export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** `shareFile` and `shareText` resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the app's copies of every file passed to `shareFile`. */
  deleteSharedFiles(): Promise<void>;
}
