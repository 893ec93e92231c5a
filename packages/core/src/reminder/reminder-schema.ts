import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';
import { WEEKDAYS } from '../time/weekday';
import { MAX_REMINDER_LABEL_LENGTH } from './reminder';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The fields that the user enters. `label` may be empty. Each message is an error code. */
export const reminderSchema = z.object({
  label: createTextSchema(MAX_REMINDER_LABEL_LENGTH, 'label_too_long'),
  time: z.string().regex(TIME_PATTERN, 'time_invalid'),
  weekdays: z
    .array(z.literal(WEEKDAYS))
    .min(1, 'weekdays_required')
    .overwrite((weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
});

export type ReminderFormValues = z.infer<typeof reminderSchema>;
