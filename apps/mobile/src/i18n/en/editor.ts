import { MAX_CUSTOM_VALUE_LENGTH } from '@dockleaf/core/custom-field/custom-field';
import {
  MAX_DURATION_MIN,
  MAX_NOTES_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_STRESS,
  type TriggerKind,
} from '@dockleaf/core/reaction/reaction';
import type { ReactionFormErrorCode } from '@dockleaf/core/reaction/reaction-form-schema';
import { commonMessages } from './common';

export const editorMessages = {
  newTitle: 'New reaction',
  editTitle: 'Edit reaction',
  locked: {
    title: 'Subscribe to log reactions',
    message:
      'Adding and editing entries needs a subscription. Everything you’ve saved stays readable.',
  },
  started: 'Started',
  formatStartDateLabel: (date: string) => `Start date: ${date}`,
  formatStartTimeLabel: (time: string) => `Start time: ${time}`,
  severity: 'Severity',
  formatSeverityOption: (severity: number, label: string) => `Severity ${severity}, ${label}`,
  triggers: 'Triggers',
  triggerDetailLabels: {
    food: 'Which food? (optional)',
    pollen: 'Which pollen? (optional)',
    medication: 'Which medication? (optional)',
    dander: 'Which animal? (optional)',
    dust: 'What kind of dust? (optional)',
    weather: 'What weather? (optional)',
  } satisfies Record<TriggerKind, string>,
  recent: 'Recent',
  symptoms: 'Symptoms',
  urgentNotice: {
    title: 'Happening now? Seek urgent medical help.',
    message:
      'If you have prescribed epinephrine (adrenaline), use it. Call your local emergency number. This entry can wait.',
  },
  duration: 'Duration',
  minutes: 'Minutes',
  ongoing: 'Ongoing',
  ongoingHint: 'Mark it as ended from the Journal when it passes.',
  relief: 'Relief',
  medicationName: 'Medication name',
  dose: 'Dose',
  addMedication: 'Add another medication',
  formatRemoveMedication: (position: number) => `Remove medication ${position}`,
  environment: 'Environment',
  location: 'Location',
  setting: 'Setting',
  stress: 'Stress',
  stressHint: `0 is none, ${MAX_STRESS} is extreme`,
  customFields: 'Your fields',
  formatClearField: (name: string) => `Clear ${name}`,
  notes: 'Notes',
  notesInput: 'Notes (optional)',
  fieldErrors: {
    start_in_future: 'That time is in the future. Choose an earlier one.',
    severity_required: 'Choose a severity from 1 to 5.',
    content_required: 'Add at least one trigger, symptom or note.',
    duration_invalid: `Enter whole minutes from 1 to ${MAX_DURATION_MIN} (7 days).`,
    short_text_too_long: commonMessages.formatLengthError(MAX_SHORT_TEXT_LENGTH),
    notes_too_long: commonMessages.formatLengthError(MAX_NOTES_LENGTH),
    custom_value_too_long: commonMessages.formatLengthError(MAX_CUSTOM_VALUE_LENGTH),
    choice_invalid: 'Choose one of the options.',
    number_invalid: 'Enter just a number, with no unit or thousands separator.',
    number_ambiguous:
      'This could mean thousands or a decimal. For thousands, leave out the separator, as in 1000.',
  } satisfies Record<ReactionFormErrorCode, string>,
  saveErrors: {
    input_invalid: 'Something in this entry isn’t valid. Check it and save again.',
    unexpected: 'This reaction wasn’t saved. Your entry is still here, so you can try again.',
  },
  discardErrors: { unexpected: 'The draft couldn’t be discarded. Please try again.' },
};
