import * as v from 'valibot';
import { secondsOf } from './text';

/** A detail that is nice to have: one that is missing or of another type is empty. */
export const Detail = v.fallback(v.string(), '');

export const Seconds = v.pipe(v.optional(v.unknown(), 0), v.transform(secondsOf));

export function listAt(record: Record<string, unknown>, ...keys: string[]): unknown[] {
  return keys.flatMap((key) => (Array.isArray(record[key]) ? record[key] : []));
}
