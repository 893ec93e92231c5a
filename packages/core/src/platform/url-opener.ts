/** Each call rejects when no installed app can handle it. */
export interface UrlOpener {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
