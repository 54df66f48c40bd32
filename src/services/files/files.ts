export interface PickedFile {
  name: string;
  /** In bytes, or 0 where the system does not say. */
  size: number;
  /** Reads the file. Call it once. */
  bytes(): Promise<Uint8Array>;
}

/** Takes the next piece of a file's text. */
export type Append = (text: string) => void;

export interface OutgoingFile {
  /** Any text, with the extension. It is made safe for a file system. */
  name: string;
  mimeType: string;
  /** Gives the text piece by piece. Nothing is shared if it fails. */
  write(append: Append): Promise<void>;
}

export async function wholeText(write: OutgoingFile['write']): Promise<string> {
  const pieces: string[] = [];
  await write((text) => pieces.push(text));
  return pieces.join('');
}

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_STEM = 60;

/** A name that every file system and file address takes, with its extension kept. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,8})?$/s.exec(name) ?? [];
  const safe = stem.replace(/[\p{Cc}<>:"/\\|?*%#[\]^]/gu, '_').replace(/^[. ]+/, '');
  return `${[...safe].slice(0, LONGEST_STEM).join('').trim() || 'export'}${extension}`;
}
