import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

/** Null if the user cancels. Any type can be chosen, since browsers often report a wrong one. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const picked = assets?.[0];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
