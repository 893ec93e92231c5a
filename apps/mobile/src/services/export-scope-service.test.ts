import { describe, expect, it } from 'vitest';
import { MAX_REPORT_PHOTO_BYTES } from '@dockleaf/core/export/export-scope';
import type { DateSelection } from '@dockleaf/core/journal/journal-filters';
import { buildReactionsWithPhotos } from '../../../../tests/support/export-fixtures';
import { buildReaction, parseLocalTime } from '../../../../tests/support/fixtures';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { loadExportScope } from './export-scope-service';

const oldReaction = buildReaction({
  startedAt: parseLocalTime('2025-01-31T23:30'),
  photoFileNames: ['old.jpg'],
});

function loadScope(context: TestContext, dates: DateSelection = { type: 'all' }) {
  return loadExportScope(context, { ...context.stores.locale.getState(), dates });
}

describe('loadExportScope', () => {
  it('counts only the reactions and photos in the range', async () => {
    const recentReaction = buildReaction({ photoFileNames: ['first.jpg', 'second.jpg'] });
    const context = await createTestContext({ reactions: [oldReaction, recentReaction] });

    const scope = await loadScope(context, { type: 'recent', dayCount: 30 });

    expect(scope).toMatchObject({ reactionCount: 1, photoCount: 2 });
  });

  it('resolves all dates to the range from the first reaction to today', async () => {
    const scope = await loadScope(await createTestContext({ reactions: [oldReaction] }));

    expect(scope.range).toEqual({ startDate: '2025-01-31', endDate: '2027-05-12' });
  });

  it('extends all dates to a reaction that starts just after the coming midnight', async () => {
    const context = await createTestContext({
      currentTime: parseLocalTime('2027-05-12T23:58'),
      reactions: [buildReaction({ startedAt: parseLocalTime('2027-05-13T00:01') })],
    });

    expect((await loadScope(context)).range.endDate).toBe('2027-05-13');
  });

  it('counts 0 reactions in an empty journal', async () => {
    expect((await loadScope(await createTestContext())).reactionCount).toBe(0);
  });

  it.each([
    { photoCount: 20, expected: false },
    { photoCount: 21, expected: true },
  ])('exceeds the limit with $photoCount photos: $expected', async ({ photoCount, expected }) => {
    const context = await createTestContext({ reactions: buildReactionsWithPhotos(photoCount) });

    expect((await loadScope(context)).exceedsPhotoLimit).toBe(expected);
  });

  it('exceeds the limit when the photos are too large together', async () => {
    const context = await createTestContext({ reactions: buildReactionsWithPhotos(2) });
    const bytes = new Uint8Array(MAX_REPORT_PHOTO_BYTES / 2 + 1);
    for (const fileName of ['0.jpg', '1.jpg']) {
      await context.files.writeFile(context.files.getFileUri('photos', fileName), bytes);
    }

    expect((await loadScope(context)).exceedsPhotoLimit).toBe(true);
  });
});
