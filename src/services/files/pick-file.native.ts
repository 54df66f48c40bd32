import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './files';

/** Null if the user cancels. Any type can be chosen, since providers often report a wrong one. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  return {
    name: picked.name,
    size: copy.size,
    bytes: () => copy.bytes().finally(() => copy.delete()),
  };
}
