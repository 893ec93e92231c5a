import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { SupportFormValues } from '@dockleaf/core/support/support-form';
import { supportFormSchema } from '@dockleaf/core/support/support-form-schema';
import {
  buildSupportBody,
  SUPPORT_SUBJECTS,
  type SupportTopic,
} from '@dockleaf/core/support/support-mail';
import { buildMailUrl } from '@dockleaf/core/text/composer-url';
import type { ServiceContext } from './app-services';
import { openComposer } from './composer-service';

export interface SupportMailInput {
  topic: SupportTopic;
  recipient: string;
  formValues: SupportFormValues;
}

/** Rejects when no mail composer opens. Success does not mean that the user sent the mail. */
export async function openSupportComposer(
  context: ServiceContext,
  { topic, recipient, formValues }: SupportMailInput,
): Promise<Result<void, 'input_invalid'>> {
  const parseResult = supportFormSchema.safeParse(formValues);
  if (!parseResult.success) return createFailure('input_invalid');

  const body = buildSupportBody(parseResult.data, context.deviceInfo.getVersionInfo());
  const url = buildMailUrl({ recipient, subject: SUPPORT_SUBJECTS[topic], body });
  await openComposer(context, url);
  return createSuccess();
}
