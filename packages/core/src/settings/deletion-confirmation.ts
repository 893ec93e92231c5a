export const DELETION_CONFIRMATION_WORD = 'DELETE';

/** Ignores letter case and outer spaces, which a phone keyboard changes by itself. */
export function isDeletionConfirmed(text: string): boolean {
  return text.trim().toUpperCase() === DELETION_CONFIRMATION_WORD;
}
