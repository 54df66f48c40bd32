export const imports = `
CREATE TABLE imported_playlists (
  playlist_id TEXT PRIMARY KEY REFERENCES playlists ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  fingerprint TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE import_tracks (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  playlist_id TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  duration_sec INTEGER,
  state TEXT NOT NULL CHECK (state = 'waiting' OR state = 'unmatched')
) STRICT;
CREATE INDEX import_tracks_by_state ON import_tracks (user_id, state);
CREATE INDEX import_tracks_by_playlist ON import_tracks (playlist_id);

CREATE TABLE import_links (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  remote_id TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (user_id, remote_id)
) STRICT;
`;
