import { describe, expect, it } from 'vitest';
import { EMPTY_SUPPORT_FORM, type SupportFormValues } from '@dockleaf/core/support/support-form';
import { buildReaction } from '../../../../tests/support/fixtures';
import { createTestContext } from '../../../../tests/support/test-services';
import { openSupportComposer } from './support-service';

async function sendReport(overrides: Partial<SupportFormValues>) {
  const context = await createTestContext({ billingState: 'free', reactions: [buildReaction()] });
  const result = await openSupportComposer(context, {
    topic: 'support',
    recipient: 'support@example.com',
    formValues: { ...EMPTY_SUPPORT_FORM, message: 'Hello', ...overrides },
  });
  const bodies = context.urlOpener.openedUrls.map((url) => new URL(url).searchParams.get('body'));
  return { result, bodies };
}

describe('openSupportComposer', () => {
  it('puts nothing but the message in the body by default', async () => {
    const { bodies } = await sendReport({});

    expect(bodies).toEqual(['Hello']);
  });

  it('adds the contact', async () => {
    const { bodies } = await sendReport({ contact: ' +1 555 0100 ' });

    expect(bodies).toEqual(['Hello\r\n\r\nContact: +1 555 0100']);
  });

  it('ignores a contact of only spaces', async () => {
    const { bodies } = await sendReport({ contact: '  ' });

    expect(bodies).toEqual(['Hello']);
  });

  it('adds only the app and OS versions as diagnostics', async () => {
    const { bodies } = await sendReport({ attachDiagnostics: true });

    expect(bodies).toEqual(['Hello\r\n\r\nApp version: 1.0.0\r\nOS version: iOS 18.2']);
  });

  it.each([
    ['a blank message', { message: ' \n ' }],
    ['a message of 2,001 characters', { message: 'a'.repeat(2001) }],
    ['a contact of 255 characters', { contact: 'a'.repeat(255) }],
  ])('opens no composer for %s', async (_description, overrides) => {
    expect(await sendReport(overrides)).toEqual({
      result: { ok: false, code: 'input_invalid' },
      bodies: [],
    });
  });
});
