import { formatCount } from '@dockleaf/core/text/count-format';
import { BACKUP_LIMITS_TEXT, backupRejectionMessages } from './backup-rejections';
import { commonMessages } from './common';
import { restoreMessages } from './restore';

export const backupMessages = {
  title: 'Backup and restore',
  never: 'No backup yet',
  row: {
    title: 'Backup',
    formatSubtitle: (date: string) => `Last made on ${date}`,
  },
  prompt: {
    title: 'Time for a backup',
    formatMessage: (count: number) =>
      `${count} or more reactions exist only on this phone. A backup keeps them if it’s lost.`,
    open: 'Back up now',
    dismissErrors: { unexpected: 'That didn’t work. Please try again.' },
  },
  status: {
    label: 'Last backup',
    empty: 'No reactions are on this phone yet.',
    complete: 'Every reaction is in a backup.',
    formatIncomplete: (count: number) =>
      `${formatCount(count, 'reaction isn’t', 'reactions aren’t')} in a backup.`,
  },
  aboutLabel: 'About backups',
  facts: {
    storage: {
      title: 'Your journal stays on this phone',
      subtitle: 'iCloud and Google don’t back it up. A backup file moves it to a new phone.',
    },
    contents: {
      title: 'One file holds all of it',
      subtitle: 'Reactions, photos, custom fields, reminders and report settings.',
    },
    privacy: {
      title: 'Anyone who has the file can read it',
      subtitle: 'It has no password, so keep it private.',
    },
  },
  restoreLabel: 'Restore',
  restoreRow: { title: 'Restore from a backup', subtitle: 'Add its records to this phone' },
  create: 'Create backup',
  creating: {
    title: 'Creating your backup',
    message: 'Keep this screen open. You’ll choose where to save the file next.',
    meterLabel: 'Backing up',
  },
  inProgress: 'This is still running. Wait for it to finish, or press Cancel.',
  cancelled: 'Backup cancelled.',
  createErrors: {
    cancelled: null,
    journal_too_large: `Your journal is too large to back up. ${BACKUP_LIMITS_TEXT}`,
    unexpected:
      'The backup wasn’t created. Check that your phone has free storage, then try again.',
  },
  confirmation: {
    title: 'Did you save the file?',
    message:
      'Dockleaf can’t tell whether it was saved. Keep it somewhere other than this phone, such as a cloud drive or a computer.',
  },
  formatContents: (reactionCount: number, photoCount: number) =>
    [formatCount(reactionCount, 'reaction'), photoCount > 0 && formatCount(photoCount, 'photo')]
      .filter(Boolean)
      .join(' · '),
  formatMissingPhotos: (count: number) =>
    `${formatCount(count, 'photo is', 'photos are')} no longer on this phone and couldn’t be included.`,
  confirm: 'Yes, I saved it',
  shareAgain: 'No, share it again',
  confirmed: 'Backup complete.',
  shareErrors: { unexpected: commonMessages.shareError },
  confirmErrors: { unexpected: 'That wasn’t recorded. Please try again.' },
  rejections: backupRejectionMessages,
  restore: restoreMessages,
};
