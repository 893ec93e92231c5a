/** In points, of which an inch has 72. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Resolves to the URI of a new PDF in the cache. Never settles if the renderer's process dies. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
  /** Opens the system print preview of a PDF. Closing it without printing is not an error. */
  openPreview(uri: string): Promise<void>;
}
