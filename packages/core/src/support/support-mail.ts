import { PRODUCT_NAME } from '../brand/brand';
import type { VersionInfo } from '../platform/device-info';
import type { SupportFormValues } from './support-form';

export type SupportTopic = 'support' | 'deletion';

export const SUPPORT_SUBJECTS: Record<SupportTopic, string> = {
  support: `${PRODUCT_NAME} Support Report`,
  deletion: `${PRODUCT_NAME} Deletion Request`,
};

/** The form shows this text, and the mail body contains it unchanged. */
export function formatDiagnostics({ appVersion, osVersion }: VersionInfo): string {
  return `App version: ${appVersion}\nOS version: ${osVersion}`;
}

export function buildSupportBody(form: SupportFormValues, versionInfo: VersionInfo): string {
  const paragraphs = [form.message];
  if (form.contact !== '') paragraphs.push(`Contact: ${form.contact}`);
  if (form.attachDiagnostics) paragraphs.push(formatDiagnostics(versionInfo));
  return paragraphs.join('\n\n');
}
