import { afterThisTest } from '../cleanup';

/** What the phone's key-value store holds. It lasts for one test, across restarts of the app. */
export const storedItems = new Map<string, string>();

export default {
  getItem: async (key: string) => storedItems.get(key) ?? null,
  async setItem(key: string, value: string) {
    afterThisTest(() => storedItems.clear());
    storedItems.set(key, value);
  },
  removeItem: async (key: string) => void storedItems.delete(key),
};
