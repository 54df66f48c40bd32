import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, data: string) {
  return createHash(algorithm.replace('-', '')).update(data).digest('hex');
}
