import { gzipSync, unzipSync } from 'fflate';
import { Refusal, requireSize } from './found';

const DIRECTORY_ENTRY = 0x02014b50;
const CHECKSUM_OFFSET = 16;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** fflate computes CRC-32 only for gzip, where it precedes the last four bytes. */
function checksumOf(bytes: Uint8Array): number {
  const stored = gzipSync(bytes, { level: 0 });
  return viewOf(stored).getUint32(stored.length - 8, true);
}

/** fflate neither checks nor reveals the checksums in the directory at the end of a zip. */
function recordedChecksums(zip: Uint8Array, entryCount: number): Set<number> {
  const view = viewOf(zip);
  const checksums: number[] = [];
  for (let at = zip.length - CHECKSUM_OFFSET - 4; at >= 0 && checksums.length < entryCount; at--) {
    if (view.getUint32(at, true) !== DIRECTORY_ENTRY) continue;
    checksums.push(view.getUint32(at + CHECKSUM_OFFSET, true));
  }
  return new Set(checksums);
}

/** Unpacks only the entries that `choose` picks from all paths, and verifies each. */
export function unzip(
  zip: Uint8Array,
  choose: (paths: string[]) => string[],
): [path: string, bytes: Uint8Array][] {
  try {
    const listed: { name: string; originalSize: number }[] = [];
    unzipSync(zip, { filter: (entry) => !listed.push(entry) });
    const chosen = new Set(choose(listed.map(({ name }) => name)));
    const size = listed.reduce(
      (sum, entry) => sum + (chosen.has(entry.name) ? entry.originalSize : 0),
      0,
    );
    requireSize(size, 'unpackedBytes');
    const entries = Object.entries(unzipSync(zip, { filter: ({ name }) => chosen.has(name) }));
    const checksums = recordedChecksums(zip, listed.length);
    if (entries.every(([, bytes]) => checksums.has(checksumOf(bytes)))) return entries;
    throw new Error('Wrong checksum');
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged', 'The zip is damaged, cut short or locked with a password.', error);
  }
}
