import { safeFileName, type OutgoingFile } from './files';

/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

/** Downloads the text as a file. */
export async function shareFile({ name, mimeType, write }: OutgoingFile): Promise<void> {
  // Encoding holds the thread, so each piece is encoded as it comes.
  const pieces: Blob[] = [];
  await write((text) => pieces.push(new Blob([new TextEncoder().encode(text)])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
