import { toFailure } from '@/domain/failure';
import type { OnProgress } from '@/domain/progress';
import type { PickedFile } from '@/services/files/files';
import { Found, Refusal, requireSize } from './found';
import type { OpenSqlite } from './newpipe-database';
import { readOwnExport } from './own-export';
import { isRecord, toText } from './text';

export type FileContents = { found: Found } | { backup: unknown };

// The CSV, zip and XML libraries are large, so this is their one entry.
const otherFormats = (): Promise<typeof import('./other-formats')> =>
  import('./other-formats').catch((error: unknown) => Promise.reject(toFailure(error, 'offline')));

function startsWith(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((char, index) => bytes[index] === char.charCodeAt(0));
}

/** Tells a file's format by its content and reads all of it, or throws a `Refusal`. */
export async function readFile(
  file: PickedFile,
  openSqlite: OpenSqlite,
  onProgress?: OnProgress,
): Promise<FileContents> {
  requireSize(file.size, 'fileBytes');
  const bytes = await file.bytes();
  const found = new Found(onProgress);
  if (startsWith(bytes, 'PK\x03\x04')) {
    await (await otherFormats()).readZip(bytes, openSqlite, found);
  } else if (startsWith(bytes, 'SQLite format 3\0')) {
    await (await otherFormats()).readNewPipeDatabase(bytes, openSqlite, found);
  } else {
    const { text, json } = await found.progress.stage(0.3, () => toText(bytes, found.progress));
    if (isRecord(json) && json.format === 'ad-free-music-backup') return { backup: json };
    if (!(await readOwnExport(json, file.name, found))) {
      await (await otherFormats()).readText({ name: file.name, text, json }, found);
    }
  }
  if (found.isEmpty) throw new Refusal('foreign', 'It holds no YouTube videos or subscriptions.');
  return { found };
}
