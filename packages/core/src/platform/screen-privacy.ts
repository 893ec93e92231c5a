/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export interface ScreenPrivacy {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
