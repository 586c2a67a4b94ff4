export interface PickedFile {
  /** As the user knows it. */
  name: string;
  /** Of a temporary copy, which the caller may read or move. */
  path: string;
  sizeBytes: number;
  /** Removes whatever is left of the copy. */
  discard(): Promise<void>;
}

/** The system's file picker and share sheet. Cancelling either is no error. */
export interface Exchange {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
