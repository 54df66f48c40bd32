import Papa from 'papaparse';
import type { Progress } from '@/domain/progress';
import { Refusal, requireCount } from './found';
import { piecesOf } from './text';

export type Row = string[];

export interface Table {
  /** Trimmed cells, without blank rows or the empty columns at either side. */
  rows: Row[];
  /** The number of the first row with broken quotes, which may have swallowed others. */
  brokenRow: number | null;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
/** Titles, headers and Takeout's block about the playlist. */
const ROWS_BESIDES_ITEMS = 20;

/** Papa's own guess expects rows of one length, which a title row or a second block breaks. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const splitRows = DELIMITERS.map(
    (delimiter) =>
      Papa.parse<Row>(sample, { delimiter }).data.filter((row) => row.length > 1).length,
  );
  return DELIMITERS[splitRows.indexOf(Math.max(...splitRows))] ?? ',';
}

// Papa takes one kind of line end, and an edited file may mix them.
const withOneLineEnd = (text: string): string => text.replace(/\r\n?/g, '\n');

/** Papa's parser, given a piece at a time as its own streams do. A row may span pieces. */
function eachRow(
  text: string,
  progress: Progress,
  visit: (row: Row, isBroken: boolean) => void,
): Promise<void> {
  const pieces = piecesOf(text.replace(/^\ufeff/, ''));
  const delimiter = delimiterOf(withOneLineEnd(pieces[0] ?? ''));
  let unfinished = '';
  return progress.stages(pieces, (piece, at) => {
    const input = unfinished + withOneLineEnd(piece);
    const hasMore = at < pieces.length - 1;
    const { data, errors, meta }: Papa.ParseResult<Row> = new Papa.Parser({
      delimiter,
      newline: '\n',
    }).parse(input, 0, hasMore);
    const broken = new Set(errors.map(({ row }) => row));
    data.forEach((row, index) => visit(row, broken.has(index)));
    unfinished = input.slice(meta.cursor);
  });
}

export async function parseTable(text: string, progress: Progress): Promise<Table> {
  const rows: Row[] = [];
  let brokenRow: number | null = null;
  let rowNumber = 0;
  let [left, right] = [Infinity, 0];
  function take(cells: Row, isBroken: boolean): void {
    rowNumber++;
    if (isBroken) brokenRow ??= rowNumber;
    const row = cells.map((cell) => cell.trim());
    if (!row.some(Boolean)) return;
    left = Math.min(left, row.findIndex(Boolean));
    right = Math.max(right, row.findLastIndex(Boolean) + 1);
    requireCount(rows.push(row) - ROWS_BESIDES_ITEMS, 'items');
  }
  await progress.stage(0.9, () => eachRow(text, progress, take));
  return { rows: await progress.collect(rows, (row) => row.slice(left, right)), brokenRow };
}

export function requireWhole({ brokenRow }: Table): void {
  if (brokenRow === null) return;
  throw new Refusal('damaged', `It is damaged or cut short: row ${brokenRow} has an open quote.`);
}

const SAMPLE_ROWS = 200;

/** The column where most of the first rows pass the test, or -1 if none does. */
export function bestColumn(rows: Row[], test: (cell: string) => boolean): number {
  const hits = new Map<number, number>();
  for (const row of rows.slice(0, SAMPLE_ROWS)) {
    row.forEach((cell, column) => {
      if (test(cell)) hits.set(column, (hits.get(column) ?? 0) + 1);
    });
  }
  return [...hits].sort(([a, aHits], [b, bHits]) => bHits - aHits || a - b)[0]?.[0] ?? -1;
}

export function isTimestamp(cell: string): boolean {
  return /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}(?:[T ,]|$)/.test(cell);
}

export interface Block {
  /** Empty if there is none. */
  header: Row;
  body: Row[];
}

/** The header of a column of ids or addresses, in most languages. */
export const KEY_LABEL = /(?:^|[^a-z])(?:id|ur[il]|link)s?(?![a-z])|video.?id/i;

/**
 * Splits rows around the header of the item at `first`. Rows just above it may be damaged items,
 * which must be reported, so the header is the nearest that reads as one.
 */
export function blockAround(rows: Row[], column: number, first: number): Block {
  const above = rows.slice(0, first);
  const isLabels = (row: Row): boolean =>
    /^[^#=]/.test(row[column] ?? '') && !row.some(isTimestamp) && !row[column]?.includes('://');
  const labelled = above.findLastIndex((row) => isLabels(row) && KEY_LABEL.test(row[column] ?? ''));
  const at = labelled >= 0 ? labelled : above.findLastIndex(isLabels);
  const header = rows[at] ?? [];
  // Exports joined end to end repeat their header.
  const body = rows.slice(at + 1).filter((row) => row[column] !== header[column] || at < 0);
  return { header, body };
}

export function describeRow(row: Row): string {
  return row.filter(Boolean).join(', ');
}
