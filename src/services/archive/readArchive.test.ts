import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync, type Unzipped } from 'fflate';

import {
  createArchiveBytes,
  createEntryWithPhotos,
  createTestAccount,
  ignoreProgress,
  importBytes,
  readAccountContent,
} from '@test/archive';
import {
  editRecordsJson,
  HEADER_FIELD_OFFSETS as FIELDS,
  patchCentralHeader,
  readTextMember,
  replaceMembers,
} from '@test/zip';

import { ArchiveError } from './ArchiveError';
import {
  MAX_ARCHIVE_BYTES,
  MAX_MEMBER_COUNT,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
} from './archiveFormat';
import { readArchive } from './readArchive';

const journal = createEntryWithPhotos('a', 'b');
journal.entry[0].body = 'Canción de mamá';

let bytes: Uint8Array;
beforeAll(async () => {
  bytes = await createArchiveBytes(journal);
});

function readFixture(name: string) {
  return readFileSync(`test/fixtures/${name}`);
}

async function importIntoNewAccount(archiveBytes: Uint8Array) {
  const account = await createTestAccount();
  await importBytes(account, archiveBytes);
  return readAccountContent(account);
}

function renameMembers(getName: (name: string) => string): Unzipped {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [getName(name), content]),
  );
}

/** Like Finder: a wrapping directory, AppleDouble members, DEFLATE and data descriptors. */
function zipLikeMacOs() {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const members = {
    'Mi diario ñ/': new Uint8Array(),
    'Mi diario ñ/.DS_Store': strToU8('metadata'),
    '__MACOSX/Mi diario ñ/._norte.json': strToU8('metadata'),
    '__MACOSX/Mi diario ñ/photos/._a.jpg': strToU8('metadata'),
    ...renameMembers((name) => `Mi diario ñ/${name}`),
  };
  for (const [name, content] of Object.entries(members)) {
    const member = new ZipDeflate(name);
    zip.add(member);
    member.push(content, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function replaceInJson(search: string | RegExp, replacement: string) {
  return editRecordsJson(bytes, (json) => json.replace(search, replacement));
}

function invertByte(source: Uint8Array, offset: number) {
  return source.map((byte, index) => (index === offset ? ~byte : byte));
}

describe('accepted files', () => {
  it.each([
    ['zipped again on macOS', zipLikeMacOs],
    [
      'with backslashes in its names',
      () => zipSync(renameMembers((name) => `norte/${name}`.replaceAll('/', '\\'))),
    ],
    ['with a byte order mark', () => editRecordsJson(bytes, (json) => `\uFEFF${json}`)],
    ['with CRLF line endings', () => replaceInJson(/\n/g, '\r\n')],
    ['with bytes after its end record', () => Buffer.concat([bytes, Buffer.alloc(500)])],
  ])('imports an archive %s', async (_description, createBytes) => {
    const expectedContent = await readAccountContent(await createTestAccount(journal));
    expect(await importIntoNewAccount(createBytes())).toEqual(expectedContent);
  });

  // Never regenerate this fixture: it stands for the files that people have already exported.
  it('imports every record and photo of a version 1 archive', async () => {
    const fixture = readFixture('archive-v1.zip');
    const { records } = JSON.parse(readTextMember(fixture, 'norte.json'));
    const photo = Buffer.from(unzipSync(fixture)['photos/photo-1.jpg']).toString('base64');
    expect(await importIntoNewAccount(fixture)).toMatchObject({
      ...records,
      aiConsent: [],
      files: { 'photo-1.jpg': photo },
    });
  });

  it('imports an archive that Info-ZIP wrote in the ZIP64 format', async () => {
    expect(await importIntoNewAccount(readFixture('archive-v1-zip64.zip'))).toEqual(
      await importIntoNewAccount(readFixture('archive-v1.zip')),
    );
  });
});

describe('rejected files', () => {
  function setZip64MemberCount(memberCount: number) {
    const fixture = readFixture('archive-v1-zip64.zip');
    fixture.writeUInt32LE(memberCount, fixture.lastIndexOf('PK\x06\x06') + 32);
    return fixture;
  }

  it.each([
    ['an empty file', 'not_zip', () => new Uint8Array()],
    ['a text file', 'not_zip', () => strToU8('Dear diary, '.repeat(10))],
    ['an empty ZIP', 'not_norte', () => zipSync({})],
    ['the export of another app', 'not_norte', () => zipSync({ 'Journal.json': strToU8('{}') })],
    ['an unrelated norte.json', 'not_norte', () => zipSync({ 'norte.json': strToU8('[1]') })],
    [
      'two exports in one ZIP',
      'multiple_exports',
      () =>
        replaceMembers(
          bytes,
          renameMembers((name) => `copy/${name}`),
        ),
    ],
    [
      'a newer format version',
      'newer_version',
      () => editRecordsJson(bytes, () => '{"format":"norte-archive","version":2}'),
    ],
    [
      'a corrupted photo name',
      'damaged',
      () => invertByte(bytes, Buffer.from(bytes).lastIndexOf('b.jpg')),
    ],
    ['an incomplete download', 'truncated', () => bytes.subarray(0, -100)],
    [
      'a header offset beyond the file',
      'damaged',
      () => patchCentralHeader(bytes, 'norte.json', FIELDS.localHeader, bytes.length),
    ],
    [
      'a changed byte in the last photo',
      'damaged_member',
      () => invertByte(bytes, Buffer.from(bytes).indexOf('content of b')),
    ],
    [
      'a photo that is not a JPEG',
      'damaged_member',
      () => replaceMembers(bytes, { 'photos/b.jpg': strToU8('text') }),
    ],
    [
      'a member that inflates beyond its declared size',
      'damaged_member',
      () => patchCentralHeader(bytes, 'norte.json', FIELDS.size, 10),
    ],
    ['incomplete JSON', 'invalid_json', () => editRecordsJson(bytes, (json) => json.slice(0, -10))],
    [
      'JSON in Latin-1',
      'invalid_json',
      () =>
        replaceMembers(bytes, { 'norte.json': strToU8(readTextMember(bytes, 'norte.json'), true) }),
    ],
    [
      'an unknown record type',
      'invalid_record',
      () => replaceInJson('"goal":', '"note":[],"goal":'),
    ],
    ['a repeated id', 'invalid_record', () => replaceInJson('"id":"b"', '"id":"a"')],
    ['a photo id that is a path', 'invalid_record', () => replaceInJson('"id":"b"', '"id":"../b"')],
    [
      'an encrypted member',
      'encrypted',
      () => patchCentralHeader(bytes, 'norte.json', FIELDS.flags, 1),
    ],
    [
      'LZMA compression',
      'unsupported_compression',
      () => patchCentralHeader(bytes, 'norte.json', FIELDS.compressionMethod, 14),
    ],
    ['too many members', 'too_many_members', () => setZip64MemberCount(MAX_MEMBER_COUNT + 1)],
    [
      'oversized JSON',
      'records_too_large',
      () => patchCentralHeader(bytes, 'norte.json', FIELDS.size, MAX_RECORDS_BYTES + 1),
    ],
    [
      'an oversized photo',
      'photo_too_large',
      () => patchCentralHeader(bytes, 'photos/b.jpg', FIELDS.size, MAX_PHOTO_BYTES + 1),
    ],
  ])('rejects %s as %s and changes nothing', async (_description, code, createBytes) => {
    const account = await createTestAccount();
    const expectedContent = await readAccountContent(account);
    await expect(importBytes(account, createBytes())).rejects.toMatchObject({ code });
    expect(await readAccountContent(account)).toEqual(expectedContent);
  });

  it('names the path of an invalid value', async () => {
    await expect(importIntoNewAccount(replaceInJson('"calm"', '"sleepy"'))).rejects.toMatchObject({
      location: 'records.entry[0].mood',
    });
  });

  it('rejects an oversized file without opening it', async () => {
    const pickedFile = { sizeBytes: MAX_ARCHIVE_BYTES + 1, openFile: jest.fn() };
    await expect(readArchive(pickedFile, ignoreProgress)).rejects.toMatchObject({
      code: 'archive_too_large',
    });
    expect(pickedFile.openFile).not.toHaveBeenCalled();
  });

  it('either rejects a corrupted byte with a cause or imports the original content', async () => {
    const fixture = readFixture('archive-v1.zip');
    const expectedContent = await importIntoNewAccount(fixture);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(fixture.length - 1)), async (offset) => {
        const result = await importIntoNewAccount(invertByte(fixture, offset)).catch(
          (error) => error,
        );
        expect([expectedContent, 'rejected']).toContainEqual(
          result instanceof ArchiveError ? 'rejected' : result,
        );
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
