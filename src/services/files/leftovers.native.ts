import { Directory, Paths } from 'expo-file-system';

export function outbox(): Directory {
  return new Directory(Paths.cache, 'outbox');
}

/** Removes the copies that sharing and picking could not remove at the time. */
export function removeLeftovers(): void {
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
