import type { RecordListName, RecordLocation } from '@dockleaf/core/backup/backup-error';

export const BACKUP_LIMITS_TEXT =
  'A backup holds up to 100,000 reactions, 1,000 custom fields, 64 MB of text and 30,000 photos of 20 MB each, and 4 GB in all.';

const USE_ORIGINAL = 'Choose the original file that Dockleaf made.';

const RECORD_NAMES: Record<RecordListName, string> = {
  customFields: 'Custom field',
  reminders: 'Reminder',
  reactions: 'Reaction',
};

const PROPERTY_NAMES: Partial<Record<string, string>> = {
  archived: 'archived status',
  choices: 'choices',
  createdAt: 'creation time',
  customValues: 'custom field values',
  durationMin: 'duration',
  enabled: 'on or off status',
  id: 'ID',
  label: 'label',
  locationLabel: 'location',
  name: 'name',
  notes: 'notes',
  ongoing: 'ongoing status',
  photoFileNames: 'photos',
  reliefs: 'relief',
  setting: 'indoor or outdoor setting',
  severity: 'severity',
  startedAt: 'start time',
  stress: 'stress level',
  symptoms: 'symptoms',
  time: 'time',
  triggers: 'triggers',
  type: 'type',
  updatedAt: 'last edit time',
  weekdays: 'days',
};

export const backupRejectionMessages = {
  causes: {
    file_empty: {
      title: 'This file is empty',
      message: 'It may not have finished downloading. Download or copy the backup again.',
    },
    file_not_zip: {
      title: 'This isn’t a ZIP file',
      message: 'A backup is a ZIP file whose name starts with “Dockleaf-backup”.',
    },
    file_truncated: {
      title: 'This file is incomplete',
      message: 'Its end is missing. Download or copy the backup again.',
    },
    file_damaged: {
      title: 'This file is damaged',
      message: 'Part of it differs from what was saved. Try another copy, or an earlier backup.',
    },
    file_foreign: {
      title: 'This isn’t a Dockleaf backup',
      message: 'It has no journal in it. A backup’s name starts with “Dockleaf-backup”.',
    },
    archive_encrypted: {
      title: 'This file has a password',
      message: `Dockleaf can’t open password-protected files. ${USE_ORIGINAL}`,
    },
    archive_unsupported: {
      title: 'This kind of ZIP file isn’t supported',
      message: `Another app packed it in a way that Dockleaf can’t read. ${USE_ORIGINAL}`,
    },
    archive_ambiguous: {
      title: 'This file holds several backups',
      message: `They can only be restored one at a time. ${USE_ORIGINAL}`,
    },
    document_malformed: {
      title: 'The journal in this file can’t be read',
      message: `It may have been edited or saved by another app. ${USE_ORIGINAL}`,
    },
    version_too_new: {
      title: 'Update Dockleaf to restore this',
      message: 'The backup was made by a newer version of the app.',
    },
    record_invalid: { title: 'This backup has an invalid record', message: USE_ORIGINAL },
    photo_missing: {
      title: 'A photo is missing from this backup',
      message: `It may have been removed or renamed. ${USE_ORIGINAL}`,
    },
    reaction_limit_exceeded: {
      title: 'This file has too many reactions',
      message: BACKUP_LIMITS_TEXT,
    },
    size_limit_exceeded: { title: 'This file is too large', message: BACKUP_LIMITS_TEXT },
  },
  formatInvalidRecord({ listName, index, recordCount, propertyName }: RecordLocation): string {
    const record = `${RECORD_NAMES[listName]} ${index + 1} of ${recordCount}`;
    const property = PROPERTY_NAMES[propertyName ?? ''];
    return property ? `${record} has a problem with its ${property}.` : `${record} has no details.`;
  },
};
