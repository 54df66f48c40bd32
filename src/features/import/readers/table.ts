import Papa from 'papaparse';
import { Refusal, requireCount } from './found';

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

export function parseTable(source: string): Table {
  // Papa takes one kind of line end, and an edited file may mix them.
  const text = source.replace(/\r\n?/g, '\n');
  const rows: Row[] = [];
  let brokenRow: number | null = null;
  let rowNumber = 0;
  let [left, right] = [Infinity, 0];
  Papa.parse<Row>(text, {
    delimiter: delimiterOf(text),
    step({ data, errors }) {
      rowNumber++;
      if (errors.length > 0) brokenRow ??= rowNumber;
      const row = data.map((cell) => cell.trim());
      if (!row.some(Boolean)) return;
      left = Math.min(left, row.findIndex(Boolean));
      right = Math.max(right, row.findLastIndex(Boolean) + 1);
      requireCount(rows.push(row) - ROWS_BESIDES_ITEMS, 'items');
    },
  });
  return { rows: rows.map((row) => row.slice(left, right)), brokenRow };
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
