import { keyVault } from './key-vault';

const nameFor = (userId: string): string => `youtube-api-key.${userId}`;

export function readApiKey(userId: string): Promise<string | null> {
  return keyVault.read(nameFor(userId));
}

export function saveApiKey(userId: string, key: string): Promise<void> {
  return keyVault.write(nameFor(userId), key);
}

export function eraseApiKey(userId: string): Promise<void> {
  return keyVault.erase(nameFor(userId));
}

/** The builder's key. In any other build the bundler removes it along with this branch. */
export const BUILT_IN_KEY =
  process.env.EXPO_PUBLIC_OFFICIAL_ONLY === '1'
    ? process.env.EXPO_PUBLIC_YOUTUBE_API_KEY || null
    : null;
