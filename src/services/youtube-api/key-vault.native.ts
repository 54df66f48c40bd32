import * as SecureStore from 'expo-secure-store';

// Readable once the phone has been unlocked, so it works with the screen off, and never in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keyVault = {
  read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
  write: (name: string, key: string): Promise<void> => SecureStore.setItemAsync(name, key, OPTIONS),
  erase: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
