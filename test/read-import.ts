import { readFile } from '@/features/import/readers/read-file';
import { summarize } from '../scripts/lib/import-summary';
import { openSqlite } from '../scripts/lib/open-sqlite';

/** What the readers find in a file with this content. */
export async function readImport(content: string | Uint8Array, name = 'file') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const contents = await readFile(
    { name, size: bytes.length, bytes: async () => bytes },
    openSqlite,
  );
  if (!('found' in contents)) throw new Error('It is a backup');
  return contents.found;
}

export async function summaryOf(content: string | Uint8Array, name?: string) {
  return summarize(await readImport(content, name));
}
