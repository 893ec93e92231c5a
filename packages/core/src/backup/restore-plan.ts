import type { CustomField } from '../custom-field/custom-field';
import type { Reaction } from '../reaction/reaction';
import { MAX_REMINDER_COUNT } from '../reminder/reminder';
import { INITIAL_SETTINGS } from '../settings/settings';
import type { BackupDocument, BackupReminder, ReportSettings } from './backup-format';
import { convertCustomValue, mergeCustomFields, type FieldRename } from './field-merge';
import type { StoredJournal } from './stored-journal';

const REPORT_SETTING_KEYS = ['reportName', 'lastExportFormat'] as const;

export interface RestoreSummary {
  hasChanges: boolean;
  addedReactionCount: number;
  updatedReactionCount: number;
  /** Reactions of the backup that the phone has in the same or a newer version. */
  unchangedReactionCount: number;
  photoCount: number;
  addedFieldCount: number;
  extendedFieldCount: number;
  fieldRenames: FieldRename[];
  addedReminders: BackupReminder[];
  /** New reminders that exceed `MAX_REMINDER_COUNT`. */
  skippedReminders: BackupReminder[];
  reportSettingChanges: Partial<ReportSettings>;
}

export interface RestorePlan {
  /** The fields and reactions to insert or replace. */
  customFields: CustomField[];
  reactions: Reaction[];
  summary: RestoreSummary;
}

export function planRestore(document: BackupDocument, stored: StoredJournal): RestorePlan {
  const fieldMerge = mergeCustomFields(document, stored);
  const customFields = [...fieldMerge.addedFields, ...fieldMerge.extendedFields];
  const reactions = document.reactions
    .filter((reaction) => isNewerThanStored(reaction, stored))
    .map((reaction) => ({
      ...reaction,
      customValues: reaction.customValues.map((value) => convertCustomValue(value, fieldMerge)),
    }));
  const updatedReactionCount = reactions.filter(({ id }) => stored.reactionsById.has(id)).length;
  const { addedReminders, skippedReminders } = planReminders(document, stored);
  const reportSettingChanges = planReportSettings(document, stored);
  const changeLists = [customFields, reactions, addedReminders, Object.keys(reportSettingChanges)];

  const summary = {
    hasChanges: changeLists.some((list) => list.length > 0),
    addedReactionCount: reactions.length - updatedReactionCount,
    updatedReactionCount,
    unchangedReactionCount: document.reactions.length - reactions.length,
    photoCount: reactions.flatMap((reaction) => reaction.photoFileNames).length,
    addedFieldCount: fieldMerge.addedFields.length,
    extendedFieldCount: fieldMerge.extendedFields.length,
    fieldRenames: fieldMerge.fieldRenames,
    addedReminders,
    skippedReminders,
    reportSettingChanges,
  };
  return { customFields, reactions, summary };
}

function isNewerThanStored({ id, updatedAt }: Reaction, stored: StoredJournal): boolean {
  const storedReaction = stored.reactionsById.get(id);
  return !storedReaction || updatedAt > storedReaction.updatedAt;
}

/** Where not all new reminders fit, the enabled ones are added first. */
function planReminders(
  document: BackupDocument,
  stored: StoredJournal,
): Pick<RestoreSummary, 'addedReminders' | 'skippedReminders'> {
  const newReminders = document.reminders
    .filter((reminder) => !stored.reminders.some(({ id }) => id === reminder.id))
    .sort((first, second) => Number(second.enabled) - Number(first.enabled));
  const capacity = Math.max(MAX_REMINDER_COUNT - stored.reminders.length, 0);
  return {
    addedReminders: newReminders.slice(0, capacity),
    skippedReminders: newReminders.slice(capacity),
  };
}

/** The backup sets only the report settings that still have their initial value on the phone. */
function planReportSettings(
  { reportSettings }: BackupDocument,
  stored: StoredJournal,
): Partial<ReportSettings> {
  const changedKeys = REPORT_SETTING_KEYS.filter(
    (key) =>
      stored.reportSettings[key] === INITIAL_SETTINGS[key] &&
      reportSettings[key] !== INITIAL_SETTINGS[key],
  );
  return Object.fromEntries(changedKeys.map((key) => [key, reportSettings[key]]));
}
