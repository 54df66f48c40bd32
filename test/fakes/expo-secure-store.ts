import { afterThisTest } from '../cleanup';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** What the keychain or keystore holds. */
export const secureItems = new Map<string, string>();

function checked(name: string) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore');
  return name;
}

export async function getItemAsync(name: string) {
  return secureItems.get(checked(name)) ?? null;
}

export async function setItemAsync(name: string, value: string) {
  secureItems.set(checked(name), value);
  afterThisTest(() => secureItems.clear());
}

export async function deleteItemAsync(name: string) {
  secureItems.delete(checked(name));
}
