import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { createFakeFileStore } from '@dockleaf/dev/fakeFileStore';
import { buildBackupFile, buildBackupJson } from '../../../../tests/support/backup-fixtures';
import { buildReaction, generatePhotoName } from '../../../../tests/support/fixtures';
import { catchBackupError } from './backup-error';
import {
  MAX_BACKUP_PHOTO_SIZE,
  MAX_DOCUMENT_SIZE,
  MAX_UNPACKED_SIZE,
  MEGABYTE,
} from './backup-format';
import { readBackupArchive } from './backup-reader';

const FILE_URI = 'file:///cache/backup.zip';
/** Offsets within a central directory header. */
const HEADER_OFFSETS = {
  flags: 8,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  name: 46,
};

const photoName = generatePhotoName();
const photoPath = `photos/${photoName}`;
const photo = strToU8('pixels');
const reactions = [buildReaction({ notes: 'Crème\nbrûlée', photoFileNames: [photoName] })];
const documentText = JSON.stringify(buildBackupJson({ reactions }), null, 2);
const document = strToU8(documentText);
const validFile = zipDocument(document);

function zipDocument(content: Uint8Array) {
  return zipSync({ 'journal.json': content, [photoPath]: [photo, { level: 0 }] });
}

async function readFile(content: Uint8Array, files = createFakeFileStore()) {
  await files.writeFile(FILE_URI, content);
  return catchBackupError(readBackupArchive({ files, uri: FILE_URI }, {}));
}

function patchHeader(
  entryName: string,
  field: keyof typeof HEADER_OFFSETS,
  value: number,
  file = validFile,
) {
  const bytes = Buffer.from(file);
  const offset = bytes.lastIndexOf(entryName) - HEADER_OFFSETS.name + HEADER_OFFSETS[field];
  bytes.writeUIntLE(value, offset, field === 'flags' || field === 'method' ? 2 : 4);
  return bytes;
}

function replaceBytes(file: Uint8Array, text: string, replacement: string) {
  return Buffer.from(Buffer.from(file).toString('latin1').replace(text, replacement), 'latin1');
}

describe('a backup that another program packed or saved again', () => {
  it.each([
    [
      'the layout of Finder',
      zipSync({
        'Dockleaf-backup 2/': new Uint8Array(),
        'Dockleaf-backup 2/.DS_Store': strToU8('metadata'),
        [`Dockleaf-backup 2/${photoPath}`]: photo,
        '__MACOSX/Dockleaf-backup 2/._journal.json': strToU8('metadata'),
        'Dockleaf-backup 2/journal.json': document,
      }),
    ],
    [
      'backslashes in its paths',
      zipSync({ 'Käthe\\journal.json': document, [`Käthe\\photos\\${photoName}`]: photo }),
    ],
    ['a byte order mark', zipDocument(strToU8(`\uFEFF${documentText}`))],
    ['CRLF line ends', zipDocument(strToU8(documentText.replaceAll('\n', '\r\n')))],
    ['bytes after its end record', Buffer.concat([validFile, Buffer.alloc(100)])],
  ])('is read the same with %s', async (_description, file) => {
    expect(await readFile(file)).toMatchObject({ value: { document: { reactions } } });
  });
});

describe('an unusable file', () => {
  it.each([
    ['an empty file', 'file_empty', new Uint8Array()],
    ['the unzipped JSON', 'file_not_zip', document],
    ['the first half of a backup', 'file_truncated', validFile.slice(0, validFile.length / 2)],
    ['a backup without its last byte', 'file_truncated', validFile.slice(0, -1)],
    ['a backup without its first byte', 'file_damaged', validFile.slice(1)],
    ['a ZIP file without entries', 'file_foreign', zipSync({})],
    ['a backup inside a ZIP file', 'file_foreign', zipSync({ 'backup.zip': validFile })],
    [
      'two documents',
      'archive_ambiguous',
      zipSync({ 'a/journal.json': document, 'b/journal.json': document }),
    ],
    ['an encrypted entry', 'archive_encrypted', patchHeader('journal.json', 'flags', 1)],
    ['LZMA compression', 'archive_unsupported', patchHeader('journal.json', 'method', 14)],
    ['a ZIP64 size', 'archive_unsupported', patchHeader('journal.json', 'size', 0xffffffff)],
    ['incomplete JSON', 'document_malformed', zipDocument(document.slice(0, -1))],
    ['Latin-1 text', 'document_malformed', zipDocument(Buffer.from(documentText, 'latin1'))],
    ['UTF-16 text', 'document_malformed', zipDocument(Buffer.from(documentText, 'utf16le'))],
    ['a listed photo without an entry', 'photo_missing', buildBackupFile({ reactions })],
    ['a changed byte of a photo', 'file_damaged', replaceBytes(validFile, 'pixels', 'pixelz')],
  ])('is rejected: %s with %s', async (_description, code, file) => {
    expect(await readFile(file)).toMatchObject({ code });
  });

  it('is rejected when corruption leaves valid JSON with another value', async () => {
    const storedFile = zipSync({ 'journal.json': document, [photoPath]: photo }, { level: 0 });

    const result = await readFile(replaceBytes(storedFile, '"severity": 3', '"severity": 1'));

    expect(result).toMatchObject({ code: 'file_damaged' });
  });
});

describe('size limits', () => {
  it.each([
    ['document', patchHeader('journal.json', 'size', MAX_DOCUMENT_SIZE + 1)],
    ['photo', patchHeader(photoPath, 'size', MAX_BACKUP_PHOTO_SIZE + 1)],
    [
      'archive',
      patchHeader(
        'video.mov',
        'size',
        MAX_UNPACKED_SIZE,
        buildBackupFile({}, { 'video.mov': photo }),
      ),
    ],
  ])('rejects an oversized %s by its declared size', async (_description, file) => {
    expect(await readFile(file)).toMatchObject({ code: 'size_limit_exceeded' });
  });

  it('rejects millions of tiny records without parsing them', async () => {
    const unterminatedJson = strToU8(`{"reactions":[${'{},'.repeat(3_000_000)}`);

    expect(await readFile(zipDocument(unterminatedJson))).toMatchObject({
      code: 'size_limit_exceeded',
    });
  });

  /** Returns the result, and the last offset from which the reader read the first entry's data. */
  async function traceReads(file: Uint8Array, dataEndOffset: number) {
    const files = createFakeFileStore();
    const readBytes = vi.spyOn(files, 'readBytes');
    const result = await readFile(file, files);
    const offsets = readBytes.mock.calls.map(([, offset]) => offset);
    return { result, lastOffset: Math.max(...offsets.filter((offset) => offset < dataEndOffset)) };
  }

  it('stops at the first chunk of an entry that inflates beyond its declared size', async () => {
    const bomb = zipSync({ 'journal.json': new Uint8Array(50 * MEGABYTE) });

    const { result, lastOffset } = await traceReads(
      patchHeader('journal.json', 'size', 100, bomb),
      bomb.length - 100,
    );

    expect(result).toMatchObject({ code: 'file_damaged' });
    expect(lastOffset).toBeLessThan(100);
  });

  it('stops reading an entry that continues after its compressed stream', async () => {
    const file = buildBackupFile({}, { padding: [new Uint8Array(3 * MEGABYTE), { level: 0 }] });

    const { result, lastOffset } = await traceReads(
      patchHeader('journal.json', 'compressedSize', 2 * MEGABYTE, file),
      2 * MEGABYTE,
    );

    expect(result).toMatchObject({ code: 'file_damaged' });
    expect(lastOffset).toBeLessThan(MEGABYTE / 4);
  });
});
