import type { FieldRename } from '@dockleaf/core/backup/field-merge';
import { MAX_REMINDER_COUNT } from '@dockleaf/core/reminder/reminder';
import { formatCount } from '@dockleaf/core/text/count-format';

const RESTORE_FAILED =
  'Nothing was restored, and your journal hasn’t changed. Check that your phone has free storage, then try again.';

export const restoreMessages = {
  title: 'Restore',
  locked: {
    title: 'Bring your journal back',
    message: 'Restoring a backup needs a subscription. Creating one is always free.',
  },
  selection: {
    title: 'Choose your backup',
    message: 'Look for a ZIP file whose name starts with “Dockleaf-backup”.',
  },
  rules: {
    preview: { title: 'You see the changes first', subtitle: 'Nothing changes until you confirm.' },
    merge: {
      title: 'No reaction is removed',
      subtitle: 'If this phone and the backup both have one, the more recent edit is kept.',
    },
  },
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  checking: {
    title: 'Checking the file',
    message: 'Every record and photo is checked before anything changes.',
    meterLabel: 'Checking',
  },
  selectErrors: {
    unexpected:
      'The file didn’t open. Check that it has finished downloading and that your phone has free storage.',
  },
  journalUnchanged: 'Your journal hasn’t changed.',
  backupLabel: 'Backup made',
  previewLabel: 'What will change',
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'Every reaction in this backup is already on this phone.',
  },
  changes: {
    addedReactions: { title: 'New reactions' },
    updatedReactions: { title: 'Updated reactions', subtitle: 'The backup has a more recent edit' },
    photos: { title: 'Photos' },
    addedFields: { title: 'New custom fields' },
    extendedFields: { title: 'Updated custom fields', subtitle: 'The backup has more choices' },
    reminders: { title: 'New reminders' },
    reportSettings: { title: 'Report settings' },
  },
  formatUnchanged: (count: number) =>
    `${formatCount(count, 'reaction')} in the backup ${count === 1 ? 'is' : 'are'} already up to date on this phone.`,
  formatRename: ({ name, newName }: FieldRename) =>
    `This phone has a different field named “${name}”, so the backup’s is named “${newName}”.`,
  formatSkippedTitle: (count: number) =>
    `${formatCount(count, 'reminder doesn’t', 'reminders don’t')} fit`,
  formatSkippedMessage: (descriptions: string[]) =>
    `You can have ${MAX_REMINDER_COUNT} reminders. To add ${descriptions.join(', ')}, delete others and restore again.`,
  formatReminder: (label: string, time: string) => `“${label}” at ${time}`,
  restore: 'Restore',
  restoring: {
    title: 'Restoring your journal',
    message: 'Keep this screen open. If you cancel, your journal stays as it was.',
    meterLabel: 'Restoring',
  },
  cancelled: 'Restore cancelled. Your journal hasn’t changed.',
  restoreErrors: { cancelled: null, restore_failed: RESTORE_FAILED, unexpected: RESTORE_FAILED },
  outcome: { title: 'Backup restored', message: 'Its records are now in your journal.' },
  outcomeLabel: 'What changed',
  reminderProblems: {
    permission_missing: 'The new reminders are turned off, because notifications aren’t allowed.',
    scheduling_failed: 'The new reminders were saved, but couldn’t be scheduled yet.',
  },
  openReminders: 'Open Reminders',
};
