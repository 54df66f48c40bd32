const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Every table of a database file, read without the app. */
export function readTables(file: string) {
  const db = new DatabaseSync(file, { readOnly: true });
  const all = (query: string) =>
    db
      .prepare(query)
      .all()
      .map((row) => ({ ...row }));
  const tables = all(
    `select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by name`,
  ).map(({ name }) => ({
    name: String(name),
    definitions: all(`select sql from sqlite_schema where tbl_name = '${name}' order by name`),
    rows: all(`select * from ${name}`),
  }));
  db.close();
  return tables;
}
