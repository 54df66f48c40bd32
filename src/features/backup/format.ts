import { sql } from 'kysely';
import * as v from 'valibot';
import type { Scope } from '@/db/user-store';
import { Failure } from '@/domain/failure';
import { BACKUP_TABLES } from './tables';

const FORMAT = 'ad-free-music-backup';
const VERSION = 1;

export type Row = unknown[];

export interface Backup {
  exportedAt: string;
  /** Each table's rows, with values in the order of `BACKUP_TABLES`. */
  rows: Record<string, Row[]>;
}

export const DAMAGED = 'This backup is damaged. Nothing was changed';

/** SQLite writes the JSON itself, so a large library never becomes objects. */
export async function exportBackup({ db, userId, now }: Scope): Promise<string> {
  const tables: string[] = [];
  for (const { name, columns, orderBy, only = 'true' } of BACKUP_TABLES) {
    const list = sql.raw(columns.join(', '));
    const { rows } = await sql<{ json: string }>`
      with me (id) as (values (${userId}))
      select json_group_array(json_array(${list})) as json from (
        select ${list} from ${sql.table(name)}
        where user_id = ${userId} and (${sql.raw(only)}) order by ${sql.raw(orderBy)}
      )`.execute(db);
    tables.push(`"${name}":{"columns":${JSON.stringify(columns)},"rows":${rows[0]?.json}}`);
  }
  const exportedAt = new Date(now).toISOString();
  return `{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}","tables":{\n${tables.join(',\n')}\n}}\n`;
}

const Header = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT), version: v.number() }),
);
const Body = v.object({
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  // The database checks each value as it is stored.
  tables: v.record(
    v.string(),
    v.object({ columns: v.array(v.string()), rows: v.custom<Row[]>(Array.isArray) }),
  ),
});

export function parseBackup(text: string): Backup {
  const header = v.safeParse(Header, text);
  if (!header.success)
    throw new Failure('invalid', {
      message: text.includes(FORMAT) ? DAMAGED : 'Not a backup file',
    });
  if (header.output.version > VERSION) {
    throw new Failure('invalid', {
      message: 'A newer version of the app made this backup. Update the app to restore it',
    });
  }
  const body = v.safeParse(Body, header.output);
  if (!body.success) throw new Failure('invalid', { message: DAMAGED });

  const rows: Backup['rows'] = {};
  for (const { name, columns } of BACKUP_TABLES) {
    const table = body.output.tables[name];
    const isWhole =
      String(table?.columns) === String(columns) &&
      table?.rows.every((row) => Array.isArray(row) && row.length === columns.length);
    if (!table || !isWhole) throw new Failure('invalid', { message: DAMAGED });
    rows[name] = table.rows;
  }
  return { exportedAt: body.output.exportedAt, rows };
}
