import { afterThisTest } from '../cleanup';
import { File } from './expo-file-system';

/** What the share sheet was given in this test, oldest first. */
export const sharedFiles: { name: string; mimeType?: string; text: string }[] = [];

export async function isAvailableAsync() {
  return true;
}

export async function shareAsync(url: string, { mimeType }: { mimeType?: string } = {}) {
  if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');
  const file = new File(url);
  sharedFiles.push({ name: file.name, mimeType, text: await file.text() });
  afterThisTest(() => sharedFiles.splice(0));
}
