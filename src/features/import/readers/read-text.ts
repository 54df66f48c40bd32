import { readCsv } from './csv';
import { Refusal, type Found } from './found';
import { readJson } from './json';
import { readLinkList } from './link-list';
import { readM3u } from './m3u';
import { readOpml } from './opml';
import { piecesOf, type FileText } from './text';

async function isM3u(text: string, { progress }: Found): Promise<boolean> {
  let hasTag = false;
  await progress.stages(
    piecesOf(text),
    (piece) => (hasTag ||= /^[ \t]*#EXT(M3U|INF)/im.test(piece)),
  );
  return hasTag;
}

/** Hands text to the reader of its format. */
export async function readText(
  { name, text, json }: FileText & { name: string },
  found: Found,
): Promise<void> {
  if (json !== undefined) return readJson(json, name, found);
  if (!text.trim()) throw new Refusal('foreign', 'The file is empty.');
  if (text.includes('\0'))
    throw new Refusal('foreign', 'It holds binary data: it is neither a zip nor UTF-8 text.');
  if (/^\s*<[?!a-z]/i.test(text) && !/^\s*<https?:/.test(text)) return readOpml(text, found);
  if (await found.progress.stage(0.05, () => isM3u(text, found))) return readM3u(text, name, found);
  if (!(await readCsv(text, name, found))) await readLinkList(text, name, found);
}
