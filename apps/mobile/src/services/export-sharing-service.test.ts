import { describe, expect, it } from 'vitest';
import { exportFile } from '../../../../tests/support/export-test-services';
import { buildReaction } from '../../../../tests/support/fixtures';
import { createTestContext } from '../../../../tests/support/test-services';
import { refreshEntitlement } from './entitlement-service';
import { composeExportMessage, previewExportFile, shareExportFile } from './export-sharing-service';

const reactions = [buildReaction({ notes: 'Private remark' })];
const emailRequest = { channel: 'email', content: 'full', operatingSystem: 'ios' } as const;

async function exportBeforeLapse() {
  const context = await createTestContext({ reactions });
  const file = await exportFile(context);
  context.billing.setState('lapsed');
  await refreshEntitlement(context);
  return { context, file };
}

describe('shareExportFile', () => {
  it.each([
    ['pdf', 'application/pdf'],
    ['csv', 'text/csv'],
    ['html', 'text/html'],
    ['txt', 'text/plain'],
  ] as const)('shares %s as %s', async (format, mimeType) => {
    const context = await createTestContext({ reactions });
    const file = await exportFile(context, { format });

    await shareExportFile(context, file);

    expect(context.shareSheet.sharedFiles).toEqual([{ uri: file.uri, mimeType }]);
  });
});

describe.each(Object.entries({ shareExportFile, previewExportFile }))('%s', (_name, openFile) => {
  it('refuses after a lapse', async () => {
    const { context, file } = await exportBeforeLapse();

    expect(await openFile(context, file)).toEqual({ ok: false, code: 'subscription_required' });
  });

  it('reports a file that the system removed from the cache', async () => {
    const context = await createTestContext({ reactions });
    const file = await exportFile(context);
    await context.files.deleteFile(file.uri);

    expect(await openFile(context, file)).toEqual({ ok: false, code: 'file_missing' });
  });
});

describe('composeExportMessage', () => {
  it('refuses after a lapse', async () => {
    const { context, file } = await exportBeforeLapse();

    const result = await composeExportMessage(context, { ...emailRequest, report: file.report });

    expect(result).toEqual({ ok: false, code: 'subscription_required' });
  });

  it.each([
    { channel: 'email', includeNotes: true },
    { channel: 'email', includeNotes: false },
    { channel: 'sms', includeNotes: true },
    { channel: 'sms', includeNotes: false },
  ] as const)(
    'follows includeNotes $includeNotes in $channel',
    async ({ channel, includeNotes }) => {
      const context = await createTestContext({ reactions });
      const { report } = await exportFile(context, { includeNotes });

      await composeExportMessage(context, { ...emailRequest, channel, report });

      expect(context.urlOpener.openedUrls[0]!.includes('Private')).toBe(includeNotes);
    },
  );
});
