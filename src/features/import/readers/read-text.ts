import { readCsv } from './csv';
import { Refusal, type Found } from './found';
import { readJson } from './json';
import { readLinkList } from './link-list';
import { readM3u } from './m3u';
import { readOpml } from './opml';

interface TextFile {
  name: string;
  text: string;
  /** Undefined unless the text is JSON. */
  json: unknown;
}

/** Hands text to the reader of its format. */
export function readText({ name, text, json }: TextFile, found: Found): void {
  if (json !== undefined) return readJson(json, name, found);
  if (!text.trim()) throw new Refusal('foreign', 'The file is empty.');
  if (text.includes('\0'))
    throw new Refusal('foreign', 'It holds binary data: it is neither a zip nor UTF-8 text.');
  if (/^\s*<[?!a-z]/i.test(text) && !/^\s*<https?:/.test(text)) return readOpml(text, found);
  if (/^[ \t]*#EXT(M3U|INF)/im.test(text)) return readM3u(text, name, found);
  if (!readCsv(text, name, found)) readLinkList(text, name, found);
}
