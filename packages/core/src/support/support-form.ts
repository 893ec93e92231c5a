import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';

export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;
export const MAX_CONTACT_LENGTH = 254;

export type SupportFormErrorCode = 'message_required' | 'message_too_long' | 'contact_too_long';

const messageSchema = createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH, 'message_too_long');

export const supportFormSchema = z.object({
  message: messageSchema.min(1, 'message_required'),
  contact: createTextSchema(MAX_CONTACT_LENGTH, 'contact_too_long'),
  attachDiagnostics: z.boolean(),
});

export type SupportFormValues = z.infer<typeof supportFormSchema>;

export const EMPTY_SUPPORT_FORM: SupportFormValues = {
  message: '',
  contact: '',
  attachDiagnostics: false,
};
