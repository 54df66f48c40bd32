import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName, wholeText, type OutgoingFile } from './files';
import { outbox, removeLeftovers } from './leftovers.native';

/** Opens the system's share sheet with the text as a file. */
export async function shareFile({ name, mimeType, write }: OutgoingFile): Promise<void> {
  const text = await wholeText(write);
  removeLeftovers();
  const file = new File(outbox(), safeFileName(name));
  file.create({ intermediates: true });
  try {
    await file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    // Android answers before the receiving app has read the file. There it goes at the next
    // share, or when a session next opens or closes.
    if (Platform.OS !== 'android') removeLeftovers();
  }
}
