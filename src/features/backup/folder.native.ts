import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { vault } from '@/services/vault/device-vault';

const KEPT = 5;

/** Android keeps the permission to a picked folder. iOS grants it only until the app closes. */
export const canUseFolder = Platform.OS === 'android';

export function chosenFolder(userId: string): Promise<string | null> {
  return vault.read(`${userId}.folder`);
}

/** False if the user cancels. */
export async function chooseFolder(userId: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (folder) await vault.write(`${userId}.folder`, folder.uri);
  return folder !== null;
}

export function forgetFolder(userId: string): Promise<void> {
  return vault.remove(`${userId}.folder`);
}

/** The folder may hold anything, so only files with this user's prefix are ever deleted. */
const prefixOf = (userId: string): string => `ad-free-music-${userId}-`;

function ownFiles(uri: string, userId: string): File[] {
  return new Directory(uri)
    .list()
    .filter(
      (entry): entry is File => entry instanceof File && entry.name.includes(prefixOf(userId)),
    )
    .sort((a, b) => b.name.localeCompare(a.name));
}

export async function copyToFolder(userId: string, text: string, now: number): Promise<void> {
  const uri = await chosenFolder(userId);
  if (!uri) return;
  const time = new Date(now).toISOString().replace(/[:.]/g, '-');
  const file = new Directory(uri).createFile(`${prefixOf(userId)}${time}.json`, 'application/json');
  try {
    await file.write(text);
  } catch (error) {
    file.delete();
    throw error;
  }
  for (const old of ownFiles(uri, userId).slice(KEPT)) old.delete();
}

export async function eraseFromFolder(userId: string): Promise<void> {
  const uri = await chosenFolder(userId);
  if (uri && new Directory(uri).exists) for (const file of ownFiles(uri, userId)) file.delete();
}
