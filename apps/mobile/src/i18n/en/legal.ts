import { DISCLAIMER_LINE } from '@dockleaf/core/brand/brand';

export const legalMessages = {
  terms: {
    title: 'Terms of Use',
    summary:
      'Dockleaf is a personal journal. It keeps what you write, and it gives no medical advice.',
    sections: [
      {
        heading: 'Not medical advice',
        body: `${DISCLAIMER_LINE} It doesn’t diagnose allergies, identify causes or tell you whether anything is safe. In an emergency, call your local emergency number.`,
      },
      {
        heading: 'Your subscription',
        body: 'Adding, editing and deleting entries, changing reminders and custom fields, restoring a backup, Insights and Export need a monthly or yearly subscription. The price is shown before you buy, and your app store charges it. It renews automatically until you cancel.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel in your store account at least 24 hours before the renewal date. Deleting the app or its data doesn’t cancel a subscription. Refunds follow your app store’s policy. If your subscription ends, you can still read and back up your entries.',
      },
      {
        heading: 'Your records',
        body: 'What you write belongs to you. It is stored only on this phone, so we can’t recover it if the phone is lost or the app is removed. Make a backup in Settings to keep a copy.',
      },
      {
        heading: 'Using the app',
        body: 'You may use Dockleaf for yourself or for someone in your care. It is provided as is, to the extent the law allows. Nothing here limits your rights as a consumer, and your app store’s standard terms also apply.',
      },
      { heading: 'Questions', body: 'Write to us through Support Report in Settings.' },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    summary:
      'Your journal stays on this phone. Dockleaf has no account, no server, no ads and no analytics.',
    sections: [
      {
        heading: 'What is stored',
        body: 'Your reactions, photos, drafts, custom fields, reminders, settings and subscription status are kept in the app’s private storage. Location is only the text you type. Photos are saved without their location or camera details.',
      },
      {
        heading: 'What leaves your phone',
        body: 'Only what you choose to send: an export, a backup file or a message to support. The app or person you send it to then has a copy.',
      },
      {
        heading: 'Cloud backups',
        body: 'Your journal is left out of iCloud and Google backups. To move it to a new phone, create a backup file in Settings. Anyone who has that file can read it.',
      },
      {
        heading: 'Purchases',
        body: 'Your app store handles payment. Dockleaf learns only which plan you have and when it ends.',
      },
      {
        heading: 'Support messages',
        body: 'A support report or deletion request goes through your own mail app, so we receive your email address and what you wrote. The app and system versions are added only if you turn that on.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete all local data” in Settings erases everything Dockleaf keeps on this phone. To have messages you sent us erased, send a Deletion Request.',
      },
    ],
  },
};
