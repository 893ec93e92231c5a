import { appLockMessages } from './en/app-lock';
import { backupMessages } from './en/backup';
import { commonMessages } from './en/common';
import { customFieldsMessages } from './en/custom-fields';
import { detailMessages } from './en/detail';
import { editorMessages } from './en/editor';
import { exportMessages } from './en/export';
import { insightsMessages } from './en/insights';
import { journalMessages } from './en/journal';
import { legalMessages } from './en/legal';
import { paywallMessages } from './en/paywall';
import { photosMessages } from './en/photos';
import { remindersMessages } from './en/reminders';
import { settingsMessages } from './en/settings';
import { supportMessages } from './en/support';
import { welcomeMessages } from './en/welcome';

/** The text of every screen. Kind and severity labels are in core, where exports share them. */
export const messages = {
  appLock: appLockMessages,
  backup: backupMessages,
  common: commonMessages,
  customFields: customFieldsMessages,
  detail: detailMessages,
  editor: editorMessages,
  export: exportMessages,
  insights: insightsMessages,
  journal: journalMessages,
  legal: legalMessages,
  paywall: paywallMessages,
  photos: photosMessages,
  reminders: remindersMessages,
  settings: settingsMessages,
  support: supportMessages,
  welcome: welcomeMessages,
};
