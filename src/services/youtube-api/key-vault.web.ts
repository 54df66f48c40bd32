/** A browser has no secure storage. This at least is apart from the library and its backups. */
export const keyVault = {
  read: async (name: string): Promise<string | null> => localStorage.getItem(name),
  write: async (name: string, key: string): Promise<void> => localStorage.setItem(name, key),
  erase: async (name: string): Promise<void> => localStorage.removeItem(name),
};
