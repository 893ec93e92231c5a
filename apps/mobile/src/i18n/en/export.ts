import { MAX_REPORT_NAME_LENGTH } from '@dockleaf/core/settings/settings';
import { formatCount } from '@dockleaf/core/text/count-format';
import { commonMessages } from './common';

const NO_ENTRIES = 'No entries in range';
const NAME_TOO_LONG = `Use at most ${MAX_REPORT_NAME_LENGTH} characters for the name.`;
const PHOTO_LIMIT = 'Too many photos for one report. Choose a shorter range or turn photos off.';
const FILE_MISSING = 'Your phone removed the file to free up space. Generate it again.';

export const exportMessages = {
  title: 'Export',
  locked: {
    title: 'Subscribe to export',
    message: 'Take your journal to an allergist visit, or share it with family.',
  },
  benefits: {
    report: 'A report with a one-page summary',
    formats: 'PDF, CSV, HTML or plain text',
    sharing: 'Send it by email, SMS or any app',
  },
  dateRange: 'Date range',
  allDates: 'All',
  customDates: 'Custom',
  changeDates: 'Change dates',
  formatRangeSummary: (range: string, entryCount: number) =>
    `${range} · ${formatCount(entryCount, 'entry', 'entries')}`,
  emptyRange: { title: NO_ENTRIES, message: 'Choose other dates or log a reaction.' },
  format: 'Format',
  formats: {
    pdf: { title: 'PDF', subtitle: 'For your allergist' },
    csv: { title: 'CSV', subtitle: 'For spreadsheets' },
    html: { title: 'HTML', subtitle: 'For any browser' },
    txt: { title: 'TXT', subtitle: 'Plain text' },
  },
  includeNotes: 'Include notes',
  includePhotos: 'Include photos',
  formatPhotoLimit: (maxCount: number, maxSize: string, photoCount: number) =>
    `Up to ${maxCount} photos or ${maxSize} · ${photoCount} in range`,
  photoLimitExceeded: PHOTO_LIMIT,
  reportName: 'Name on report',
  reportNamePlaceholder: 'Optional',
  fieldErrors: { report_name_too_long: NAME_TOO_LONG },
  rememberError: 'The format and name couldn’t be saved for next time.',
  generate: 'Generate',
  stages: {
    reading: 'Reading entries',
    rendering: 'Writing the report',
    printing: 'Making the PDF',
  },
  generateErrors: {
    cancelled: null,
    range_empty: NO_ENTRIES,
    options_invalid: NAME_TOO_LONG,
    photo_limit_exceeded: PHOTO_LIMIT,
    print_failed: 'The PDF couldn’t be made. Try again, or choose a shorter range or HTML.',
    unexpected: 'The file couldn’t be made. Check that your phone has free storage and try again.',
  },
  ready: 'Ready to share',
  formatFileTitle: (range: string) => `Allergy journal, ${range}`,
  preview: 'Preview',
  previewErrors: {
    file_missing: FILE_MISSING,
    unexpected: 'The preview didn’t open. You can still share the file.',
  },
  share: 'Share',
  shareErrors: {
    file_missing: FILE_MISSING,
    unexpected: commonMessages.shareError,
  },
  messageHint: 'Email and SMS send text. To attach the file, use Share.',
  channels: {
    email: {
      label: 'Email',
      tooLongTitle: 'Too long for an email',
      openError: 'No email app could be opened. Use Share instead.',
    },
    sms: {
      label: 'SMS',
      tooLongTitle: 'Too long for an SMS',
      openError: 'No messaging app could be opened. Use Share instead.',
    },
  },
  formatTooLongMessage: (maxLength: number) =>
    `These entries take more than ${maxLength.toLocaleString('en-US')} characters. Send a summary of the totals, or share the file to include every entry.`,
  sendSummary: 'Send a summary',
  shareFile: 'Share the file',
};
