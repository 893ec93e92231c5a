import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';
import { MAX_CONTACT_LENGTH, MAX_SUPPORT_MESSAGE_LENGTH } from './support-form';

const messageSchema = createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH, 'message_too_long');

export const supportFormSchema = z.object({
  message: messageSchema.min(1, 'message_required'),
  contact: createTextSchema(MAX_CONTACT_LENGTH, 'contact_too_long'),
  attachDiagnostics: z.boolean(),
});
