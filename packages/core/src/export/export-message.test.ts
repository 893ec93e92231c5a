import { describe, expect, it } from 'vitest';
import { buildReport } from '../../../../tests/support/export-fixtures';
import { buildReaction } from '../../../../tests/support/fixtures';
import { DISCLAIMER_LINE } from '../brand/brand';
import { SYMPTOM_KINDS, TRIGGER_KINDS } from '../reaction/reaction';
import { buildMessageUrl, type MessageRequest } from './export-message';
import { renderTextReport } from './text-report';

function buildUrl(overrides: Partial<MessageRequest> = {}) {
  const defaults = { channel: 'email', content: 'full', operatingSystem: 'android' } as const;
  return buildMessageUrl({ ...defaults, report: buildReport(), ...overrides });
}

function readParameter(name: string, overrides: Partial<MessageRequest> = {}) {
  const result = buildUrl(overrides);
  if (!result.ok) throw new Error(`buildMessageUrl failed with code ${result.code}`);
  return new URL(result.value).searchParams.get(name)!.replaceAll('\r\n', '\n');
}

function buildReportWithNotes(notes: string) {
  return buildReport({ reactions: [buildReaction({ notes })] });
}

function buildReportOfLength(length: number) {
  const baseLength = readParameter('body', { report: buildReportWithNotes('x') }).length - 1;
  return buildReportWithNotes('x'.repeat(length - baseLength));
}

describe.each([
  { channel: 'email', maxLength: 10_000 },
  { channel: 'sms', maxLength: 1000 },
] as const)('buildMessageUrl for $channel', ({ channel, maxLength }) => {
  it('carries the text report, with characters that have a meaning in a URL', () => {
    const report = buildReportWithNotes('50% & #1 + ?cc=花生');

    const body = readParameter('body', { channel, report });

    expect(body).toBe([...renderTextReport(report)].join('').trim());
  });

  it('carries a report of exactly the limit', () => {
    const report = buildReportOfLength(maxLength);

    expect(readParameter('body', { channel, report })).toHaveLength(maxLength);
  });

  it('refuses a report that is one character longer', () => {
    const report = buildReportOfLength(maxLength + 1);

    expect(buildUrl({ channel, report })).toEqual({ ok: false, code: 'message_too_long' });
  });
});

describe('buildMessageUrl', () => {
  it('puts the date range in the subject', () => {
    expect(readParameter('subject')).toBe('Allergy reaction report, Feb 12 – May 12, 2027');
  });

  it('begins a summary with the disclaimer line', () => {
    expect(readParameter('body', { content: 'summary' }).split('\n')[0]).toBe(DISCLAIMER_LINE);
  });

  it('fits the longest summary in an SMS', () => {
    const reaction = buildReaction({
      severity: 5,
      triggers: TRIGGER_KINDS.map((kind) => ({ kind, detail: null })),
      symptoms: [...SYMPTOM_KINDS],
    });
    const report = buildReport({
      reportName: 'x'.repeat(100),
      timeZone: 'America/Argentina/Buenos_Aires',
      reactions: Array.from({ length: 10_000 }, () => ({ ...reaction })),
    });

    expect(buildUrl({ channel: 'sms', content: 'summary', report }).ok).toBe(true);
  });
});
