import { DISCLAIMER_LINE } from '@dockleaf/core/brand/brand';

export const welcomeMessages = {
  tagline: 'Your allergy reaction journal',
  logFeature: { title: 'Log a reaction in seconds', subtitle: 'Triggers, symptoms and relief' },
  reportFeature: { title: 'Arrive prepared', subtitle: 'A clear report for your allergist' },
  privacyFeature: { title: 'Kept on this phone', subtitle: 'No account and no tracking' },
  disclaimerTitle: 'Not a medical device',
  disclaimer: `${DISCLAIMER_LINE} In an emergency, call your local emergency number.`,
  accept: 'I understand',
  acceptErrors: {
    unexpected: 'That didn’t save. Check that your phone has free storage, then try again.',
  },
};
