import { Refusal, requireSize } from './found';

export function decode(bytes: Uint8Array): string {
  requireSize(bytes.length, 'unpackedBytes');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const advice = 'If it is a list, save it again as UTF-8 (in Excel, "CSV UTF-8").';
    throw new Refusal('damaged', `It is neither a zip nor UTF-8 text. ${advice}`, error);
  }
}

export function linesOf(text: string): string[] {
  return text.split(/\r\n?|\n/);
}

/** The value of a JSON file, or a list for one object a line. Undefined for other text. */
export function parseJson(source: string): unknown {
  // Pasting and editing leave a code fence or a comment around it.
  const text = source
    .replace(/^\s*(?:(?:```|\/\/).*[\r\n]+){1,20}/, '')
    .trimEnd()
    .replace(/```$/, '');
  if (!/^\s*(\{\s*["}]|\[\s*[[{"\]])/.test(text)) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return linesOf(text)
      .filter((line) => line.trim())
      .map(parseLine);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new Refusal('damaged', 'Its JSON is damaged or cut short.', error);
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function textOf(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

const LONGEST_SEC = 1e8;

/** A length from a number or its text. Null for zero, and for anything that is no length. */
export function secondsOf(value: unknown): number | null {
  const seconds = typeof value === 'string' || typeof value === 'number' ? Number(value) : 0;
  return seconds >= 1 && seconds < LONGEST_SEC ? Math.round(seconds) : null;
}
