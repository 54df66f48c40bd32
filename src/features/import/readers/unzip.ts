import { Inflate, unzipSync, ZipPassThrough, type UnzipFileInfo } from 'fflate';
import { startsOf } from '@/domain/batches';
import type { Progress } from '@/domain/progress';
import { Refusal, requireSize } from './found';

export type Entry = [path: string, bytes: Uint8Array];

/** An entry of the directory at the end of a zip: how it begins, and where its fields are. */
const DIRECTORY_ENTRY = { signature: 0x02014b50, method: 10, checksum: 16 };
const METHODS = { stored: 0, deflated: 8 };
const PIECE_BYTES = 64 * 1024;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

function directoryOf(zip: Uint8Array, entryCount: number): DataView[] {
  const view = viewOf(zip);
  const entries: DataView[] = [];
  for (
    let at = zip.length - DIRECTORY_ENTRY.checksum - 4;
    at >= 0 && entries.length < entryCount;
    at--
  ) {
    if (view.getUint32(at, true) === DIRECTORY_ENTRY.signature)
      entries.push(viewOf(zip.subarray(at)));
  }
  return entries;
}

/**
 * fflate inflates a listed entry in one call, and its streaming reader guesses where entries end.
 * Marked as stored for a moment, they come out still packed.
 */
function packedEntries(zip: Uint8Array, directory: DataView[], paths: Set<string>): Entry[] {
  const { method } = DIRECTORY_ENTRY;
  const deflated = directory.filter((entry) => entry.getUint16(method, true) === METHODS.deflated);
  for (const entry of deflated) entry.setUint16(method, METHODS.stored, true);
  try {
    return Object.entries(unzipSync(zip, { filter: ({ name }) => paths.has(name) }));
  } finally {
    for (const entry of deflated) entry.setUint16(method, METHODS.deflated, true);
  }
}

function pushInPieces(
  bytes: Uint8Array,
  stream: Inflate | ZipPassThrough,
  progress: Progress,
): Promise<void> {
  // Even an empty stream needs its last piece.
  const starts = startsOf(bytes.length || 1, PIECE_BYTES);
  return progress.stages(starts, (start) =>
    stream.push(bytes.subarray(start, start + PIECE_BYTES), start === starts.at(-1)),
  );
}

/** Throws as soon as there is more than the directory said. */
async function inflate(packed: Uint8Array, size: number, progress: Progress): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, length);
    length += piece.length;
  });
  await pushInPieces(packed, stream, progress);
  return bytes.subarray(0, length);
}

/** fflate computes CRC-32 only for what it packs. */
async function checksumOf(bytes: Uint8Array, progress: Progress): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  await pushInPieces(bytes, stream, progress);
  return stream.crc >>> 0;
}

/** Unpacks only the entries that `choose` picks from all paths, and verifies each. */
export async function unzip(
  zip: Uint8Array,
  choose: (paths: string[]) => string[],
  progress: Progress,
): Promise<Entry[]> {
  try {
    const listed: UnzipFileInfo[] = [];
    unzipSync(zip, { filter: (entry) => !listed.push(entry) });
    const chosen = new Set(choose(listed.map(({ name }) => name)));
    const size = listed.reduce(
      (sum, entry) => sum + (chosen.has(entry.name) ? entry.originalSize : 0),
      0,
    );
    requireSize(size, 'unpackedBytes');
    const byPath = new Map(listed.map((entry) => [entry.name, entry]));
    const directory = directoryOf(zip, listed.length);
    // fflate neither checks nor reveals these.
    const checksums = new Set(
      directory.map((entry) => entry.getUint32(DIRECTORY_ENTRY.checksum, true)),
    );
    const entries: Entry[] = [];
    await progress.stages(packedEntries(zip, directory, chosen), async ([path, packed]) => {
      const entry = byPath.get(path);
      const bytes = await progress.stage(0.7, () =>
        entry?.compression === METHODS.deflated
          ? inflate(packed, entry.originalSize, progress)
          : packed,
      );
      if (!checksums.has(await checksumOf(bytes, progress))) throw new Error('Wrong checksum');
      entries.push([path, bytes]);
    });
    return entries;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged', 'The zip is damaged, cut short or locked with a password.', error);
  }
}
