import { describe, expect, it } from 'vitest';
import { deleteAllLocalData } from '@/services/data-deletion-service';
import { EXPORT_FORMATS } from '@dockleaf/core/settings/settings';
import { exportFile, startExport } from '../support/export-test-services';
import { buildReaction } from '../support/fixtures';
import { createTestContext } from '../support/test-services';

describe('Delete all local data', () => {
  it('removes the generated file of every format', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });
    for (const format of EXPORT_FORMATS) await exportFile(context, { format });

    await deleteAllLocalData(context, 'DELETE');

    expect([...context.files.contentsByUri.keys()]).toEqual([]);
  });

  it('removes a PDF that was left in the directory of the print module', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });
    context.files.moveFile = () => Promise.reject(new Error('ENOSPC'));
    await expect(startExport(context)).rejects.toThrow('ENOSPC');
    expect([...context.files.contentsByUri.keys()]).toEqual([expect.stringContaining('/Print/')]);

    await deleteAllLocalData(context, 'DELETE');

    expect([...context.files.contentsByUri.keys()]).toEqual([]);
  });
});
