import * as v from 'valibot';

/** A detail that is nice to have: one that is missing or of another type is empty. */
export const Detail = v.fallback(v.string(), '');

export function listAt(record: Record<string, unknown>, ...keys: string[]): unknown[] {
  return keys.flatMap((key) => (Array.isArray(record[key]) ? record[key] : []));
}
