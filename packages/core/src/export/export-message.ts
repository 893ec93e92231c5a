import { createFailure, createSuccess, type Result } from '../result';
import { buildMailUrl, buildSmsUrl } from '../text/composer-url';
import { formatDateRange } from '../time/time-format';
import { REPORT_TITLE, type Report } from './report';
import { renderTextReport, renderTextSummary } from './text-report';

export const MESSAGE_CHANNELS = ['email', 'sms'] as const;

export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export const MAX_MESSAGE_LENGTHS: Record<MessageChannel, number> = { email: 10_000, sms: 1000 };

export interface MessageRequest {
  report: Report;
  channel: MessageChannel;
  content: 'full' | 'summary';
  /** React Native's `Platform.OS`. */
  operatingSystem: string;
}

/** Returns the URL that opens the composer. A body over the limit is refused, never truncated. */
export function buildMessageUrl({
  report,
  channel,
  content,
  operatingSystem,
}: MessageRequest): Result<string, 'message_too_long'> {
  const chunks = content === 'full' ? renderTextReport(report) : [renderTextSummary(report)];
  let body = '';
  for (const chunk of chunks) {
    body += chunk;
    if (body.trimEnd().length > MAX_MESSAGE_LENGTHS[channel]) {
      return createFailure('message_too_long');
    }
  }

  if (channel === 'sms') return createSuccess(buildSmsUrl(body, operatingSystem));
  const subject = `${REPORT_TITLE}, ${formatDateRange(report.range)}`;
  return createSuccess(buildMailUrl({ recipient: '', subject, body }));
}
