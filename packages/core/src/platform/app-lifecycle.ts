/** `inactive` occurs on iOS only, under a system sheet or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  addStateListener(listener: (state: LifecycleState) => void): () => void;
}
