import type { CustomField } from '../custom-field/custom-field';
import type { Reminder } from '../reminder/reminder';
import type { Timestamp } from '../time/timestamp';
import type { ReportSettings } from './backup-format';

export interface StoredReaction {
  updatedAt: Timestamp;
  /** The field of each custom value, in the order of the values. */
  fieldIds: string[];
}

/** The stored records that `planRestore` compares with the backup. */
export interface StoredJournal {
  reportSettings: ReportSettings;
  customFields: CustomField[];
  reminders: Reminder[];
  reactionsById: Map<string, StoredReaction>;
}
