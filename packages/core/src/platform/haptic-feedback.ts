export interface HapticFeedback {
  signalSelection(): void;
  signalSuccess(): void;
}
