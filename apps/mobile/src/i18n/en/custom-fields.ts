import {
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_FIELD_NAME_LENGTH,
  MIN_CHOICE_COUNT,
  type CustomFieldDefinition,
  type CustomFieldType,
} from '@dockleaf/core/custom-field/custom-field';
import type { CustomFieldFormErrorCode } from '@dockleaf/core/custom-field/custom-field-form';
import { commonMessages } from './common';

const CHANGE_ERRORS = {
  field_not_found: 'This field no longer exists.',
  unexpected: 'That change wasn’t saved. Please try again.',
};

export const customFieldsMessages = {
  title: 'Custom Fields',
  newTitle: 'New field',
  editTitle: 'Edit field',
  add: 'Add field',
  empty: {
    title: 'No custom fields yet',
    message: 'Record anything else that matters with each reaction.',
  },
  locked: {
    title: 'Subscribe to change fields',
    message: 'Adding and changing fields needs a subscription. Saved answers stay readable.',
  },
  missing: { title: 'Field not found', message: 'It may have been archived.' },
  activeLabel: 'Your fields',
  activeHint: 'Shown in this order when you log a reaction.',
  archivedLabel: 'Archived',
  archivedHint: 'Hidden when you log. Saved answers stay in entries and exports.',
  suggestionsLabel: 'Suggestions',
  suggestionsHint: 'Details that allergists often ask about.',
  reorder: 'Reorder',
  restore: 'Restore',
  archive: 'Archive field',
  formatAddLabel: (name: string) => `Add ${name}`,
  formatRestoreLabel: (name: string) => `Restore ${name}`,
  formatMoveUpLabel: (name: string) => `Move ${name} up`,
  formatMoveDownLabel: (name: string) => `Move ${name} down`,
  formatPosition: (position: number, fieldCount: number) =>
    `Moved to position ${position} of ${fieldCount}`,
  formatAdded: (name: string) => `“${name}” added`,
  archived: 'Field archived',
  restored: 'Field restored',
  archiveDialog: {
    title: 'Archive this field?',
    message:
      'It will be hidden when you log a reaction. Saved answers stay in entries and exports, and you can restore it later.',
    unsavedChanges: 'The changes you typed here won’t be saved.',
    confirmLabel: 'Archive',
  },
  name: 'Field name',
  type: 'Answer type',
  typeHint: 'The type can’t be changed once the field is saved.',
  types: {
    text: { title: 'Text', subtitle: 'A few words, such as what you ate' },
    number: { title: 'Number', subtitle: 'An amount or a reading' },
    yes_no: { title: 'Yes or no', subtitle: 'Whether something happened' },
    choice: { title: 'Choice', subtitle: 'One answer from your own list' },
  } satisfies Record<CustomFieldType, { title: string; subtitle: string }>,
  choices: 'Choices',
  choicesHint: `Up to ${MAX_CHOICE_COUNT}. You can add more later, but a saved choice can’t be changed or removed.`,
  addChoice: 'Add a choice',
  formatChoiceLabel: (position: number) => `Choice ${position}`,
  formatRemoveChoiceLabel: (position: number) => `Remove choice ${position}`,
  suggestions: [
    { name: 'Minutes from exposure to symptoms', type: 'number', choices: null },
    { name: 'Amount', type: 'choice', choices: ['Trace', 'A bite', 'A portion'] },
    { name: 'Stomach symptoms', type: 'yes_no', choices: null },
    { name: 'Dizzy or faint', type: 'yes_no', choices: null },
    { name: 'Exercise beforehand', type: 'yes_no', choices: null },
    { name: 'Alcohol beforehand', type: 'yes_no', choices: null },
    { name: 'Emergency care', type: 'yes_no', choices: null },
    { name: 'Did the relief help?', type: 'choice', choices: ['Yes', 'Partly', 'No'] },
  ] satisfies CustomFieldDefinition[],
  fieldErrors: {
    name_required: 'Enter a name for this field.',
    name_too_long: commonMessages.formatLengthError(MAX_FIELD_NAME_LENGTH),
    name_taken: 'You already have a field with this name. Choose another.',
    choice_required: 'Enter this choice.',
    choice_too_long: commonMessages.formatLengthError(MAX_CHOICE_LENGTH),
    choice_duplicate: 'This choice is already in the list. Enter a different one.',
    choices_too_few: `Enter at least ${MIN_CHOICE_COUNT} choices.`,
    choices_too_many: `Keep to ${MAX_CHOICE_COUNT} choices or fewer.`,
  } satisfies Record<CustomFieldFormErrorCode, string>,
  changeErrors: CHANGE_ERRORS,
  saveErrors: {
    ...CHANGE_ERRORS,
    input_invalid: 'This field wasn’t saved. Check its name and choices.',
  },
  activationErrors: {
    ...CHANGE_ERRORS,
    name_taken: 'Another field has this name. Rename or archive that one first.',
  },
};
