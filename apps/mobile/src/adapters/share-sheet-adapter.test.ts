import { describe, expect, it, jest } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { shareSheetAdapter } from './share-sheet-adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///cache/exports/report.csv';

describe('shareFile', () => {
  it('passes the URI and the MIME type', async () => {
    await shareSheetAdapter.shareFile(FILE_URI, 'text/csv');

    expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, { mimeType: 'text/csv' });
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));

    await expect(shareSheetAdapter.shareFile(FILE_URI, 'text/csv')).rejects.toThrow('IN_PROGRESS');
  });
});
