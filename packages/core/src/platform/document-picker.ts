export interface DocumentPicker {
  /**
   * Lets the user choose a file, and resolves to the URI of a copy in the cache, or to null when the
   * user cancels. The caller deletes the copy.
   */
  pickDocument(mimeTypes: string[]): Promise<string | null>;
}
