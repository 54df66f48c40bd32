export interface PickedFile {
  name: string;
  /** In bytes, or 0 where the system does not say. */
  size: number;
  /** Reads the file. Call it once. */
  bytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** Any text, with the extension. It is made safe for a file system. */
  name: string;
  mimeType: string;
  text: string;
}

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_STEM = 60;

/** A name that every file system and file address takes, with its extension kept. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,8})?$/s.exec(name) ?? [];
  const safe = stem.replace(/[\p{Cc}<>:"/\\|?*%#[\]^]/gu, '_').replace(/^[. ]+/, '');
  return `${[...safe].slice(0, LONGEST_STEM).join('').trim() || 'export'}${extension}`;
}
