import { describe, expect, it } from '@jest/globals';
import { DISCLAIMER_LINE } from '@dockleaf/core/brand/brand';
import { archivedMealField, completeReaction, parseCsvRows } from '../support/export-fixtures';
import { readFileText, readSharedText } from '../support/export-test-services';
import { buildReactions } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, pressControl } from '../support/user-actions';

const reactions = [
  completeReaction,
  ...buildReactions(4, (index) => ({ notes: `Entry ${index}.` })),
];

/** Takes two taps from the Journal. */
async function openExport() {
  const services = await renderApp({ reactions, customFields: [archivedMealField] });
  await pressButton('Journal menu');
  await pressControl('menuitem', 'Export');
  return services;
}

async function shareFormat(formatName: string) {
  const services = await openExport();
  await pressControl('radio', new RegExp(`^${formatName}`));
  await pressButton('Generate');
  await pressButton('Share');
  return readSharedText(services);
}

describe('CSV export', () => {
  it('has a header plus 5 rows, and joins several triggers in one cell', async () => {
    const rows = parseCsvRows(await shareFormat('CSV'));

    const triggerCells = rows.map((row) => row.Triggers);
    expect(triggerCells).toEqual(['pollen', 'pollen', 'pollen', 'pollen', 'food; dust']);
  });
});

describe('PDF export', () => {
  it('previews the disclaimer and all entries', async () => {
    const services = await openExport();
    await pressButton('Generate');

    await pressButton('Preview');

    const document = readFileText(services, services.printer.previewedUris[0]!);
    expect(document).toContain(DISCLAIMER_LINE);
    for (const { notes } of reactions) expect(document).toContain(notes);
  });

  it('reaches the share sheet in four taps from the Journal', async () => {
    const { shareSheet } = await openExport();

    await pressButton('Generate');
    await pressButton('Share');

    expect(shareSheet.sharedFiles).toEqual([
      { uri: expect.stringMatching(/2027-02-12_to_2027-05-12\.pdf$/), mimeType: 'application/pdf' },
    ]);
  });
});

describe('archived field kept', () => {
  it.each(['PDF', 'CSV', 'HTML', 'TXT'])('still shows its value in %s', async (formatName) => {
    expect(await shareFormat(formatName)).toMatch(/Meal[^]*Satay/);
  });
});
