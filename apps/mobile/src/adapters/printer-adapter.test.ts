import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printerAdapter } from './printer-adapter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/report.pdf';
const HTML = '<head></head><body>Report</body>';

function printReport() {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
  return printerAdapter.printToFile(HTML, { width: 595, height: 842, margin: 40 });
}

function rejectPreview(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

afterEach(() => void jest.restoreAllMocks());

describe('printToFile', () => {
  it('resolves to the URI of the PDF', async () => {
    expect(await printReport()).toBe(PDF_URI);
  });

  it('sets the margin only as an option on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await printReport();

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: HTML,
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    });
  });

  it('sets the margin only as a CSS rule on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await printReport();

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<head><style>@page { margin: 40pt; }</style></head><body>Report</body>',
      width: 595,
      height: 842,
    });
  });

  it('rejects when the renderer fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ERR_PDF_NOT_RENDERED'));

    await expect(printReport()).rejects.toThrow('ERR_PDF_NOT_RENDERED');
  });
});

describe('openPreview', () => {
  it('previews the file itself', async () => {
    await printerAdapter.openPreview(PDF_URI);

    expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_URI });
  });

  it('resolves when the user closes the preview on iOS', async () => {
    rejectPreview('ERR_PRINT_INCOMPLETE');

    await expect(printerAdapter.openPreview(PDF_URI)).resolves.toBeUndefined();
  });

  it('rejects with any other error', async () => {
    rejectPreview('ERR_INVALID_URL');

    await expect(printerAdapter.openPreview(PDF_URI)).rejects.toThrow('ERR_INVALID_URL');
  });
});
