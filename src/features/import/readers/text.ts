import type { Progress } from '@/domain/progress';
import { Refusal, requireSize } from './found';

export interface FileText {
  text: string;
  /** Undefined unless the text is JSON. */
  json: unknown;
}

/** Characters that a library or a pattern gets through well within a slice. */
const PIECE_LENGTH = 50_000;

export async function toText(bytes: Uint8Array, progress: Progress): Promise<FileText> {
  const text = await progress.stage(0.3, () => decode(bytes));
  return { text, json: await progress.stage(1, () => parseJson(text, progress)) };
}

function decode(bytes: Uint8Array): string {
  requireSize(bytes.length, 'unpackedBytes');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const advice = 'If it is a list, save it again as UTF-8 (in Excel, "CSV UTF-8").';
    throw new Refusal('damaged', `It is neither a zip nor UTF-8 text. ${advice}`, error);
  }
}

/** The text in pieces of whole lines. */
export function piecesOf(text: string): string[] {
  const pieces: string[] = [];
  const lineEnd = /\r\n?|\n/g;
  for (let start = 0; start < text.length;) {
    lineEnd.lastIndex = start + PIECE_LENGTH;
    const end = lineEnd.test(text) ? lineEnd.lastIndex : text.length;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Visits the lines that are not blank. */
export function eachLine(
  text: string,
  progress: Progress,
  visit: (line: string) => void,
): Promise<void> {
  return progress.stages(piecesOf(text), (piece) => {
    for (const line of piece.split(/\r\n?|\n/)) if (line.trim()) visit(line);
  });
}

/** The value of a JSON file, or a list for one object a line. Undefined for other text. */
async function parseJson(source: string, progress: Progress): Promise<unknown> {
  // Pasting and editing leave a code fence or a comment around it.
  const unopened = source.replace(/^\s*(?:(?:```|\/\/).*[\r\n]+){1,20}/, '').trimEnd();
  const text = unopened.endsWith('```') ? unopened.slice(0, -3) : unopened;
  if (!/^\s*(\{\s*["}]|\[\s*[[{"\]])/.test(text)) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    const values: unknown[] = [];
    await eachLine(text, progress, (line) => values.push(parseLine(line)));
    return values;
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
