import { describe, expect, it } from 'vitest';
import { EXPORT_FORMATS } from '@dockleaf/core/settings/settings';
import { GERMAN_REGIONAL_SETTINGS } from '@dockleaf/dev/fakeDeviceInfo';
import { buildReactionsWithPhotos, parseCsvRows } from '../../../../tests/support/export-fixtures';
import { exportText, startExport } from '../../../../tests/support/export-test-services';
import { buildReaction, buildReactions, parseLocalTime } from '../../../../tests/support/fixtures';
import { createTestContext } from '../../../../tests/support/test-services';

describe('notes', () => {
  it.each(EXPORT_FORMATS)('appear nowhere in %s when they are excluded', async (format) => {
    const noteOnlyReactions = buildReactions(3, () => ({
      severity: 5,
      triggers: [],
      symptoms: [],
      notes: 'Private remark',
    }));
    const context = await createTestContext({ reactions: noteOnlyReactions });

    expect(await exportText(context, { format, includeNotes: false })).not.toContain('Private');
  });
});

describe('times', () => {
  async function exportLocalTimes(localTimes: string[], startDate: string, endDate: string) {
    const reactions = localTimes.map((time) => buildReaction({ startedAt: parseLocalTime(time) }));
    const csv = await exportText(await createTestContext({ reactions }), {
      format: 'csv',
      dates: { type: 'custom', range: { startDate, endDate } },
    });
    return parseCsvRows(csv).map((row) => `${row.Date}T${row.Time}`);
  }

  it('include the first and last minute of the range, and nothing outside it', async () => {
    const times = ['2027-05-11T00:00', '2027-05-10T23:59', '2027-05-01T00:00', '2027-04-30T23:59'];

    expect(await exportLocalTimes(times, '2027-05-01', '2027-05-10')).toEqual(times.slice(1, 3));
  });

  it('cover exactly the 23 hours of a day with a daylight saving change', async () => {
    const times = ['2027-03-15T00:00', '2027-03-14T23:59', '2027-03-14T00:00', '2027-03-13T23:59'];

    expect(await exportLocalTimes(times, '2027-03-14', '2027-03-14')).toEqual(times.slice(1, 3));
  });

  it('show March 31, 23:30 in Los Angeles as April 1, 08:30 in Berlin', async () => {
    const startedAt = parseLocalTime('2026-03-31T23:30', 'America/Los_Angeles');
    const context = await createTestContext({
      reactions: [buildReaction({ startedAt })],
      timeZone: 'Europe/Berlin',
      regionalSettings: GERMAN_REGIONAL_SETTINGS,
    });
    const range = { startDate: '2026-04-01', endDate: '2026-04-30' };

    const text = await exportText(context, { format: 'txt', dates: { type: 'custom', range } });

    expect(text).toContain('\nWed, Apr 1, 2026, 08:30\n');
  });
});

describe('photos', () => {
  /** The second photo has no file. */
  async function createPhotoContext() {
    const context = await createTestContext({ reactions: buildReactionsWithPhotos(2) });
    await context.files.writeFile(context.files.getFileUri('photos', '0.jpg'), 'JPEG');
    return context;
  }

  it('are left out by default', async () => {
    expect(await exportText(await createPhotoContext())).not.toContain('<img');
  });

  it.each(['html', 'pdf'] as const)('are embedded in %s when included', async (format) => {
    const html = await exportText(await createPhotoContext(), { format, includePhotos: true });

    expect(html).toContain(`src="data:image/jpeg;base64,${btoa('JPEG')}"`);
  });

  it('have a placeholder when the file is missing', async () => {
    const html = await exportText(await createPhotoContext(), { includePhotos: true });

    expect(html.match(/Photo unavailable/g)).toHaveLength(1);
  });

  it('are refused over the limit', async () => {
    const context = await createTestContext({ reactions: buildReactionsWithPhotos(21) });

    const result = await startExport(context, { includePhotos: true });

    expect(result).toEqual({ ok: false, code: 'photo_limit_exceeded' });
  });

  it('do not limit a format that cannot hold them', async () => {
    const context = await createTestContext({ reactions: buildReactionsWithPhotos(21) });

    const result = await startExport(context, { format: 'csv', includePhotos: true });

    expect(result.ok).toBe(true);
  });
});
