import { sanitizeText } from './text-normalization';

export interface MailMessage {
  /** An empty string leaves the recipient to the user. */
  recipient: string;
  subject: string;
  body: string;
}

/** Builds an RFC 6068 URL, in which a line break is CRLF and a space is `%20`. */
export function buildMailUrl({ recipient, subject, body }: MailMessage): string {
  const encodedRecipient = encodeText(recipient).replace('%40', '@');
  const encodedBody = encodeText(body).replaceAll('%0A', '%0D%0A');
  return `mailto:${encodedRecipient}?subject=${encodeText(subject)}&body=${encodedBody}`;
}

/** `operatingSystem` is React Native's `Platform.OS`. iOS expects `&` before the body. */
export function buildSmsUrl(body: string, operatingSystem: string): string {
  return `sms:${operatingSystem === 'ios' ? '&' : '?'}body=${encodeText(body)}`;
}

function encodeText(text: string): string {
  return encodeURIComponent(sanitizeText(text));
}
