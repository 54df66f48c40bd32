import { afterThisTest } from '../cleanup';
import { File, Paths } from './expo-file-system';

const waiting: { name: string; content: string | Uint8Array; mimeType: string }[] = [];

/** The file that the user will choose at the next pick. Without one, they cancel. */
export function willPick(
  name: string,
  content: string | Uint8Array,
  mimeType = 'application/octet-stream',
) {
  waiting.push({ name, content, mimeType });
  afterThisTest(() => waiting.splice(0));
}

export async function getDocumentAsync({ type = '*/*' }: { type?: string | string[] } = {}) {
  const picked = waiting.shift();
  // The system's picker greys out files of other types.
  if (!picked || ![type].flat().some((wanted) => ['*/*', picked.mimeType].includes(wanted))) {
    return { canceled: true, assets: null };
  }
  const { name, content, mimeType } = picked;
  const copy = new File(Paths.cache, 'DocumentPicker', crypto.randomUUID());
  copy.create({ intermediates: true });
  await copy.write(content);
  return { canceled: false, assets: [{ uri: copy.uri, name, size: copy.size, mimeType }] };
}
