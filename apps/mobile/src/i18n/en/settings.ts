import { DISCLAIMER_LINE, PRODUCT_NAME } from '@dockleaf/core/brand/brand';
import { DELETION_CONFIRMATION_WORD } from '@dockleaf/core/settings/deletion-confirmation';

const CONFIRMATION_PROMPT = `Type ${DELETION_CONFIRMATION_WORD} to confirm`;

export const settingsMessages = {
  groups: { journal: 'Journal', data: 'Your data', help: 'Help', legal: 'Legal' },
  formatVersion: (appVersion: string) => `${PRODUCT_NAME} version ${appVersion}`,
  subscription: {
    manage: 'Manage',
    restored: 'Subscription restored',
    planNames: {
      monthly: 'Monthly subscription',
      yearly: 'Yearly subscription',
      unknown: 'Subscription',
    },
    checking: { title: 'Subscription', detail: 'Checking with the store…' },
    free: { title: 'Free plan', detail: 'Subscribe to log reactions, see insights and export.' },
    offline: {
      title: 'Subscription not confirmed',
      detail: 'You’re offline, or the store can’t be reached.',
    },
    expiredTitle: 'Subscription expired',
    formatActiveDetail: (date: string | null) => (date ? `Active until ${date}` : 'Active'),
    formatOfflineDetail: (date: string) => `Store unreachable. Works offline until ${date}.`,
    formatExpiredDetail: (date: string | null) =>
      `${date ? `Ended on ${date}. ` : ''}Your entries stay readable.`,
  },
  disclaimer: {
    title: 'Disclaimer',
    summary: DISCLAIMER_LINE,
    sections: [
      {
        heading: 'In an emergency',
        body: 'If you have trouble breathing or a reaction is severe, call your local emergency number. If you have prescribed epinephrine (adrenaline), use it. The journal can wait.',
      },
      {
        heading: 'A record, not a diagnosis',
        body: 'Dockleaf keeps what you write, and Insights counts it. It doesn’t diagnose allergies, identify causes or tell you whether anything is safe.',
      },
      {
        heading: 'Decisions about your health',
        body: 'Talk to your doctor or allergist before you change a medication or your diet. An exported report can help with that conversation.',
      },
    ],
  },
  dataDeletion: {
    title: 'Delete all local data',
    warning: {
      title: 'This can’t be undone',
      message: 'Your journal is only on this phone, so we can’t bring it back.',
    },
    backUpFirst: 'Back up first',
    deletedLabel: 'What is deleted',
    reactions: { title: 'Every reaction', subtitle: 'With its notes, photos and drafts' },
    setup: { title: 'Your setup', subtitle: 'Reminders, custom fields and settings' },
    files: { title: 'Files inside the app', subtitle: 'Its copies of exports and backups' },
    keptLabel: 'What stays',
    subscription: {
      title: 'Your subscription',
      subtitle: 'It is not cancelled. To cancel it, use Manage in Settings.',
    },
    sharedFiles: {
      title: 'Copies outside the app',
      subtitle: 'Anything you shared or saved elsewhere',
    },
    confirmationLabel: CONFIRMATION_PROMPT,
    submit: 'Delete everything',
    inProgress: 'Still deleting. This takes only a moment.',
    errors: {
      confirmation_invalid: `${CONFIRMATION_PROMPT}.`,
      deletion_incomplete:
        'Your entries were deleted, but some files or reminders may remain. Try again to finish.',
      unexpected: 'Nothing was deleted. Check that your phone has free storage, then try again.',
    },
  },
};
