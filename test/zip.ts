import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

export function readTextMember(bytes: Uint8Array, name: string) {
  const member = unzipSync(bytes)[name];
  if (!member) throw new Error(`The archive has no member ${name}`);
  return strFromU8(member);
}

/** Unpacks `bytes` and zips it again, deflated. A null replacement removes its member. */
export function replaceMembers(bytes: Uint8Array, replacements: Record<string, Uint8Array | null>) {
  const members = Object.entries({ ...unzipSync(bytes), ...replacements });
  return zipSync(Object.fromEntries(members.filter(([, content]) => content)) as Unzipped);
}

export function editRecordsJson(bytes: Uint8Array, editJson: (json: string) => string) {
  return replaceMembers(bytes, {
    'norte.json': strToU8(editJson(readTextMember(bytes, 'norte.json'))),
  });
}

/** Overwrites a 32-bit field of the central directory header of the member `name`. */
export function patchCentralHeader(
  bytes: Uint8Array,
  name: string,
  fieldOffset: number,
  value: number,
) {
  const patchedBytes = Buffer.from(bytes);
  const headerOffset = patchedBytes.lastIndexOf(name) - 46;
  patchedBytes.writeUInt32LE(value, headerOffset + fieldOffset);
  return patchedBytes;
}

export const HEADER_FIELD_OFFSETS = { flags: 8, compressionMethod: 10, size: 24, localHeader: 42 };
