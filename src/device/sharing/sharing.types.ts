export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Both methods resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
