import { createHash } from 'node:crypto';

// The part of expo-crypto that the app uses, for running its code in Node.

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, data: string): Promise<string> {
  return createHash(algorithm.replace('-', '')).update(data).digest('hex');
}
