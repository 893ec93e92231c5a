export interface ShareSheet {
  /** Resolves in the same way whether the user shared the file or cancelled. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
