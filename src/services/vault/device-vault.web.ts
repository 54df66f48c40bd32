import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Vault } from './vault';

const store = createStore('vault', 'texts');

export const vault: Vault = {
  names: () => keys<string>(store),
  read: async (name) => (await get<string>(name, store)) ?? null,
  write: (name, text) => set(name, text, store),
  remove: (name) => del(name, store),
};
