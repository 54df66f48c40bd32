// The first column has no foreign key, because the work goes on after the user's row is gone.
export const accounts = `
CREATE TABLE retirements (
  retired_id TEXT PRIMARY KEY,
  merges_into TEXT REFERENCES users ON DELETE CASCADE,
  is_deletion INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;
