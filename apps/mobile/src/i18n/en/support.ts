import {
  MAX_CONTACT_LENGTH,
  MAX_SUPPORT_MESSAGE_LENGTH,
  type SupportFormErrorCode,
} from '@dockleaf/core/support/support-form';
import { commonMessages } from './common';

export const supportMessages = {
  topics: {
    support: {
      title: 'Support Report',
      heading: 'How can we help?',
      hint: 'Tell us what happened and what you expected. We can’t give medical advice.',
    },
    deletion: {
      title: 'Deletion Request',
      heading: 'What should we delete?',
      hint: 'If you’ve written to us before, we can erase those messages and your address.',
    },
  },
  localRecords: {
    title: 'Your records are only on this phone',
    message: 'We have no copy of your journal, so only you can erase it.',
  },
  message: 'Message',
  contact: 'Contact (optional)',
  contactPlaceholder: 'Email or phone',
  attachDiagnostics: 'Attach diagnostics',
  diagnosticsHint: 'Adds only these two lines',
  formatDeliveryNote: (address: string) =>
    `Send opens your mail app with this message, addressed to ${address}. Nothing from your journal is added.`,
  send: 'Send',
  composerOpened: {
    title: 'Finish in your mail app',
    message: 'The message goes out only when you send it there.',
  },
  inputInvalid: 'Check your message and try again.',
  formatComposerError: (address: string) =>
    `No mail app opened. Set one up and try again, or write to ${address}. Your message is still here.`,
  addressMissing: {
    title: 'Messages aren’t available',
    message:
      'This copy of Dockleaf has no support address. Use the developer contact on the page you installed it from.',
  },
  fieldErrors: {
    message_required: 'Write a message first.',
    message_too_long: commonMessages.formatLengthError(MAX_SUPPORT_MESSAGE_LENGTH),
    contact_too_long: commonMessages.formatLengthError(MAX_CONTACT_LENGTH),
  } satisfies Record<SupportFormErrorCode, string>,
};
